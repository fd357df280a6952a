import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/toast';
import { useAttemptSync } from '@/hooks/simulations/useAttemptSync';
import { useDeadlineSubmission } from '@/hooks/simulations/useDeadlineSubmission';

/** Keeps a signed-in student's attempts current and submits them on time, on any screen. */
export function SimulationWatcher(): null {
  const { t } = useTranslation('simulations');
  useAttemptSync(() => showToast({ tone: 'success', message: t('runner.reopened') }));
  useDeadlineSubmission(() => showToast({ tone: 'info', message: t('runner.deadlinePassed') }));
  return null;
}
