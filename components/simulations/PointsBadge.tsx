import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';

import { getScoreTone } from './getScoreTone';

type Props = { awardedPoints: number; maxPoints: number; openPoints?: number };

export function PointsBadge({ awardedPoints, maxPoints, openPoints = 0 }: Props): ReactElement {
  const { t } = useTranslation('simulations');
  if (openPoints > 0) return <Badge label={t('result.open', { points: openPoints })} />;
  return (
    <Badge
      tone={getScoreTone(awardedPoints, maxPoints)}
      label={`${awardedPoints} / ${maxPoints}`}
    />
  );
}
