import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';

import { getScoreTone } from './getScoreTone';

type Props = {
  awardedPoints: number;
  maxPoints: number;
  openPoints?: number;
  isInHeader?: boolean;
};

export function PointsBadge({
  awardedPoints,
  maxPoints,
  openPoints = 0,
  isInHeader,
}: Props): ReactElement {
  const { t } = useTranslation('simulations');
  if (openPoints > 0) {
    return <Badge isInHeader={isInHeader} label={t('result.open', { points: openPoints })} />;
  }
  return (
    <Badge
      isInHeader={isInHeader}
      tone={getScoreTone(awardedPoints, maxPoints)}
      label={`${awardedPoints} / ${maxPoints}`}
    />
  );
}
