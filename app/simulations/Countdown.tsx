import type { ReactElement } from 'react';

import { CountdownPill } from '@/components/simulations/CountdownPill';
import { getRemainingSeconds } from '@/domain/simulations/countdown';
import { useClockValue } from '@/hooks/useClockValue';
import type { RunningAttempt } from '@/store/simulations/attemptSelectors';

/** The only component that a tick of the clock renders again. */
export function Countdown({ attempt }: { attempt: RunningAttempt }): ReactElement {
  const remainingSeconds = useClockValue((nowMs) =>
    getRemainingSeconds(attempt.deviceDeadlineAt, nowMs),
  );
  return <CountdownPill remainingSeconds={remainingSeconds} />;
}
