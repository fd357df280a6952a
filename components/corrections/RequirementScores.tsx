import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Markdown } from '@/components/markdown/Markdown';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { SPACING, type Tone } from '@/constants/theme';
import type { CorrectionItem } from '@/domain/corrections/correctionSchemas';

function getItemTone({ awardedPoints, maxPoints }: CorrectionItem): Tone {
  if (awardedPoints === maxPoints) return 'success';
  return awardedPoints > 0 ? 'warning' : 'error';
}

/** Memoized, because its screen renders on each keystroke of a question. */
export const RequirementScores = memo(function RequirementScores({
  items,
}: {
  items: CorrectionItem[];
}): ReactElement {
  return (
    <Card style={styles.card}>
      {items.map((item, index) => (
        <View key={index} style={styles.item}>
          <View style={styles.row}>
            <View style={styles.requirement}>
              <Markdown source={item.requirement} variant="label" />
            </View>
            <Badge tone={getItemTone(item)} label={`${item.awardedPoints} / ${item.maxPoints}`} />
          </View>
          {item.comment !== '' && (
            <Markdown
              source={item.comment}
              textFormat="plain"
              variant="body"
              color="textSecondary"
            />
          )}
        </View>
      ))}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  item: { gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  // The padding centres the first line on the badge.
  requirement: { flex: 1, paddingTop: 3 },
});
