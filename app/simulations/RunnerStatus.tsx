import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { RunnerHeader } from '@/components/simulations/RunnerHeader';
import { usePaperTitle } from '@/components/simulations/usePaperTitle';
import { useAppSelector } from '@/hooks/useStore';
import { selectAnswerSaveState } from '@/store/simulations/answers';
import type { RunningAttempt } from '@/store/simulations/attemptSelectors';

import { Countdown } from './Countdown';

/** Below this width, the track's name does not fit beside the countdown. */
const FULL_TITLE_MIN_WIDTH = 380;

type Props = { attempt: RunningAttempt; onOpenNavigator: () => void };

export function RunnerStatus({ attempt, onOpenNavigator }: Props): ReactElement {
  const { t } = useTranslation('simulations');
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < FULL_TITLE_MIN_WIDTH;
  const fullTitle = usePaperTitle(attempt);
  const saveState = useAppSelector((state) => selectAnswerSaveState(state, attempt.id));
  return (
    <RunnerHeader
      title={isNarrow ? t('paperName', { paperNumber: attempt.paperNumber }) : fullTitle}
      saveState={saveState}
      countdown={<Countdown attempt={attempt} />}
      onOpenNavigator={onOpenNavigator}
    />
  );
}
