import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PointsBadge } from '@/components/simulations/PointsBadge';
import { Badge } from '@/components/ui/Badge';
import type { CorrectionSummary } from '@/domain/corrections/correctionSchemas';

export function CorrectionBadge({ summary }: { summary: CorrectionSummary }): ReactElement {
  const { t } = useTranslation('corrections');
  const { status, awardedPoints, maxPoints } = summary;
  if (status === 'done') return <PointsBadge awardedPoints={awardedPoints} maxPoints={maxPoints} />;
  return <Badge tone={status === 'failed' ? 'error' : 'neutral'} label={t(`statuses.${status}`)} />;
}
