import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Card } from './Card';
import { ListRow } from './ListRow';

type Props = { title: string; subtitle: string; leading: ReactNode; onPress: () => void };

export function LinkCard({ onPress, ...rowProps }: Props): ReactElement {
  return (
    <Card onPress={onPress} style={styles.card}>
      <ListRow {...rowProps} hasChevron />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center', paddingVertical: SPACING.md },
});
