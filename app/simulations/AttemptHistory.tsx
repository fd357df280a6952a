import { useNavigation } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AttemptRow } from '@/components/simulations/AttemptRow';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { SimulationAttempt } from '@/domain/simulations/attemptSchemas';
import { hasFinalScore } from '@/domain/simulations/scorePaper';

import { createLazyScreen } from '../navigation/createLazyScreen';

const LazyScoreHistoryChart = createLazyScreen(
  async () => (await import('@/components/simulations/ScoreHistoryChart')).ScoreHistoryChart,
);

/** `attempts` holds the finished attempts of one track, newest first. */
export function AttemptHistory({ attempts }: { attempts: SimulationAttempt[] }): ReactElement {
  const { t } = useTranslation('simulations');
  const navigation = useNavigation();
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
        {attempts.map((attempt) => (
          <AttemptRow
            key={attempt.id}
            attempt={attempt}
            onPress={() => navigation.navigate('Simulation', { attemptId: attempt.id })}
          />
        ))}
      </Card>
    </>
  );
}
