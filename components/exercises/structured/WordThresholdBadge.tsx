import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { isWordThresholdMet, type WordThreshold } from '@/domain/exercises/selfAssessment';

type Props = { threshold: WordThreshold; wordCount: number };

export function WordThresholdBadge({ threshold, wordCount }: Props): ReactElement {
  const { t } = useTranslation(['exercises', 'common']);
  const { minWordCount, maxWordCount } = threshold;
  const isMet = isWordThresholdMet(threshold, wordCount);

  function getLabel(): string {
    const words = t('common:wordCount', { count: maxWordCount ?? minWordCount ?? 0 });
    if (maxWordCount === undefined) return t('threshold.min', { words });
    if (minWordCount === undefined) return t('threshold.max', { words });
    return t('threshold.range', { minWordCount, words });
  }

  return (
    <Badge
      label={getLabel()}
      tone={isMet ? 'success' : 'warning'}
      icon={isMet ? Check : CircleAlert}
    />
  );
}
