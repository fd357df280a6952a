import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Markdown } from '@/components/markdown/Markdown';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { SPACING, type Tone } from '@/constants/theme';
import type { CorrectionItem } from '@/domain/corrections/correctionSchemas';
import { type CommentGroup, groupItemsByComment } from '@/domain/corrections/groupItemsByComment';

function getItemTone({ awardedPoints, maxPoints }: CorrectionItem): Tone {
  if (awardedPoints === maxPoints) return 'success';
  return awardedPoints > 0 ? 'warning' : 'error';
}

function RequirementRow({ item }: { item: CorrectionItem }): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.requirement}>
        <Markdown source={item.requirement} variant="label" />
      </View>
      <Badge tone={getItemTone(item)} label={`${item.awardedPoints} / ${item.maxPoints}`} />
    </View>
  );
}

function RequirementGroup({ comment, items }: CommentGroup): ReactElement {
  const { t } = useTranslation('corrections');
  const rows = items.map((item, index) => <RequirementRow key={index} item={item} />);

  if (items.length > 1) {
    return (
      <>
        <Notice
          tone="warning"
          icon={CircleAlert}
          title={t('sharedComment', { count: items.length })}
        >
          <Markdown source={comment} textFormat="plain" variant="body" />
        </Notice>
        {rows}
      </>
    );
  }
  return (
    <View style={styles.item}>
      {rows}
      {comment !== '' && (
        <Markdown source={comment} textFormat="plain" variant="body" color="textSecondary" />
      )}
    </View>
  );
}

/** Memoized, because its screen renders on each keystroke of a question. */
export const RequirementScores = memo(function RequirementScores({
  items,
}: {
  items: CorrectionItem[];
}): ReactElement {
  return (
    <Card style={styles.card}>
      {groupItemsByComment(items).map((group, index) => (
        <RequirementGroup key={index} {...group} />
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
