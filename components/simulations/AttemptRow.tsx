import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import type { SimulationAttempt } from '@/domain/simulations/attemptSchemas';
import { SCALE_MAX } from '@/domain/simulations/paper';
import { hasFinalScore } from '@/domain/simulations/scorePaper';
import { formatDate } from '@/locales/formatDate';

import { PointsBadge } from './PointsBadge';

type Props = { attempt: SimulationAttempt; onPress: () => void };

/** An attempt that is no longer in progress. */
export function AttemptRow({ attempt, onPress }: Props): ReactElement {
  const { t } = useTranslation('simulations');
  const { state, scaleScore, paperNumber, startedAt } = attempt;

  function renderBadge(): ReactElement {
    if (hasFinalScore(attempt))
      return <PointsBadge awardedPoints={attempt.scaleScore} maxPoints={SCALE_MAX} />;
    if (state === 'graded')
      return <Badge label={t('archive.states.provisional', { scaleScore })} />;
    return (
      <Badge
        tone="neutral"
        label={t(state === 'expired' ? 'archive.states.expired' : 'archive.states.submitted')}
      />
    );
  }

  return (
    <ListRow
      title={t('paperName', { paperNumber })}
      subtitle={formatDate(startedAt, 'dayMonthTime')}
      trailing={renderBadge()}
      onPress={onPress}
    />
  );
}
