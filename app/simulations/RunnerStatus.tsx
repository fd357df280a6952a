import type { ReactElement } from 'react';

import { RunnerHeader } from '@/components/simulations/RunnerHeader';
import { usePaperTitle } from '@/components/simulations/usePaperTitle';
import { useAppSelector } from '@/hooks/useStore';
import { selectAnswerSaveState } from '@/store/simulations/answers';
import type { RunningAttempt } from '@/store/simulations/attemptSelectors';

import { Countdown } from './Countdown';

type Props = { attempt: RunningAttempt; onOpenNavigator: () => void };

export function RunnerStatus({ attempt, onOpenNavigator }: Props): ReactElement {
  const title = usePaperTitle(attempt);
  const saveState = useAppSelector((state) => selectAnswerSaveState(state, attempt.id));
  return (
    <RunnerHeader
      title={title}
      saveState={saveState}
      countdown={<Countdown attempt={attempt} />}
      onOpenNavigator={onOpenNavigator}
    />
  );
}
