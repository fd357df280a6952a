import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { AppText } from './AppText';

export function SectionHeader({
  title,
  caption,
}: {
  title: string;
  caption?: string;
}): ReactElement {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="subheading">
        {title}
      </AppText>
      {caption !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    marginTop: SPACING.xs,
  },
});
