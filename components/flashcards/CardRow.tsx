import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { SPACING } from '@/constants/theme';
import { getPlainText } from '@/domain/markdown/getPlainText';
import { parseMarkdown } from '@/domain/markdown/parseMarkdown';
import { parsePlainText } from '@/domain/markdown/parsePlainText';
import type { CardContent, CardSides } from '@/domain/records/cardSchema';

const MAX_EXCERPT_LENGTH = 300;

function getExcerpt(card: CardContent, side: keyof CardSides): string {
  const parseText = card.textFormat === 'plain' ? parsePlainText : parseMarkdown;
  return getPlainText(parseText(card[side])).slice(0, MAX_EXCERPT_LENGTH).replace(/\s+/g, ' ');
}

type Props = { card: CardContent; onPress: () => void };

/** Shows formulas as text, so that scrolling never waits for MathJax. */
export function CardRow({ card, onPress }: Props): ReactElement {
  return (
    <Card onPress={onPress} style={styles.row}>
      <View style={styles.texts}>
        <AppText variant="label" numberOfLines={2}>
          {getExcerpt(card, 'front')}
        </AppText>
        <AppText color="textSecondary" numberOfLines={2}>
          {getExcerpt(card, 'back')}
        </AppText>
      </View>
      <Icon icon={Pencil} color="textSecondary" size={18} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginBottom: SPACING.md },
  texts: { flex: 1, gap: 2 },
});
