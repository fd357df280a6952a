import { useNavigation } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AttemptRow } from '@/components/simulations/AttemptRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { SimulationAttempt } from '@/domain/simulations/attemptSchemas';
import { hasFinalScore } from '@/domain/simulations/scorePaper';

import { createLazyScreen } from '../navigation/createLazyScreen';

/** A longer history would push the papers below it off the screen. */
const COLLAPSED_ATTEMPT_COUNT = 2;

const LazyScoreHistoryChart = createLazyScreen(
  async () => (await import('@/components/simulations/ScoreHistoryChart')).ScoreHistoryChart,
);

/** `attempts` holds the finished attempts of one track, newest first. */
export function AttemptHistory({ attempts }: { attempts: SimulationAttempt[] }): ReactElement {
  const { t } = useTranslation('simulations');
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleAttempts = isExpanded ? attempts : attempts.slice(0, COLLAPSED_ATTEMPT_COUNT);
  const finalAttempts = attempts.filter(hasFinalScore);

  return (
    <>
      <SectionHeader title={t('archive.history')} />
      {finalAttempts.length > 0 && <LazyScoreHistoryChart attempts={finalAttempts} />}
      <Card>
        {attempts.length === 0 && (
          <ListRow
            title={t('archive.emptyTitle')}
            subtitle={t('archive.emptyMessage')}
            leading={<IconTile icon={ChartLine} />}
          />
        )}
        {visibleAttempts.map((attempt) => (
          <AttemptRow
            key={attempt.id}
            attempt={attempt}
            onPress={() => navigation.navigate('Simulation', { attemptId: attempt.id })}
          />
        ))}
        {visibleAttempts.length < attempts.length && (
          <Button
            variant="text"
            size="compact"
            label={t('archive.olderAttempts')}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Card>
    </>
  );
}
