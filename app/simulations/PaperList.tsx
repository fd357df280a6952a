import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PaperCard } from '@/components/simulations/PaperCard';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Grid } from '@/components/ui/Grid';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { SimulationAttempt } from '@/domain/simulations/attemptSchemas';
import type { SimulationTrack } from '@/domain/simulations/paper';
import { simulationSummarySchema } from '@/domain/simulations/paperSchemas';
import { SIMULATION_CATALOGUE } from '@/generated/content/simulationCatalogue';
import { useAccount } from '@/hooks/account/useAccount';
import { useSimulationStart } from '@/hooks/simulations/useSimulationStart';
import { useCatalogue } from '@/hooks/useCatalogue';

type Props = { track: SimulationTrack; attempts: SimulationAttempt[] };

export function PaperList({ track, attempts }: Props): ReactElement {
  const { t } = useTranslation(['simulations', 'common']);
  const navigation = useNavigation();
  const account = useAccount();
  const { startPaper, startingPaperId, failure, clearFailure } = useSimulationStart();
  const papers = useCatalogue('simulations', simulationSummarySchema, SIMULATION_CATALOGUE)
    .filter((paper) => paper.track === track)
    .sort((first, second) => first.paperNumber - second.paperNumber);
  const isOffline = failure?.reason === 'offline';

  return (
    <>
      <SectionHeader
        title={t('archive.papers')}
        caption={account ? undefined : t('archive.guestCaption')}
      />
      <Grid>
        {papers.map((paper) => (
          <PaperCard
            key={paper.id}
            paper={paper}
            attempts={attempts.filter(({ paperId }) => paperId === paper.id)}
            isStarting={paper.id === startingPaperId}
            onStart={() => startPaper(paper.id)}
            onResume={(attemptId) => navigation.navigate('Simulation', { attemptId })}
          />
        ))}
      </Grid>
      {failure && (
        <ConfirmDialog
          isVisible
          icon={isOffline ? WifiOff : TriangleAlert}
          title={t(isOffline ? 'common:availableOnline' : 'startFailure.title')}
          message={t(isOffline ? 'startFailure.offline' : 'startFailure.failed')}
          confirmLabel={t('startFailure.retry')}
          onConfirm={() => startPaper(failure.paperId)}
          onCancel={clearFailure}
        />
      )}
    </>
  );
}
