import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MarkdownProvider } from '@/components/markdown/MarkdownProvider';
import { Paragraph } from '@/components/markdown/Paragraph';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { SPACING } from '@/constants/theme';
import { getExcerpt } from '@/domain/flashcards/getExcerpt';
import { parseText } from '@/domain/markdown/parseText';
import type { CardContent } from '@/domain/records/cardSchema';

type Props = { card: CardContent; onPress: () => void };

/** Shows an excerpt of each side, which bounds the formulas that a row typesets during a scroll. */
export function CardRow({ card, onPress }: Props): ReactElement {
  const frontNodes = getExcerpt(parseText(card.front, card.textFormat));
  const backNodes = getExcerpt(parseText(card.back, card.textFormat));

  return (
    <Card onPress={onPress} style={styles.row}>
      <View style={styles.texts}>
        <MarkdownProvider blocks={[{ type: 'paragraph', children: [...frontNodes, ...backNodes] }]}>
          <Paragraph nodes={frontNodes} variant="label" />
          <Paragraph nodes={backNodes} variant="body" color="textSecondary" />
        </MarkdownProvider>
      </View>
      <Icon icon={Pencil} color="textSecondary" size={18} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginBottom: SPACING.md },
  texts: { flex: 1, gap: 2 },
});
