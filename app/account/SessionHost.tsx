import type { ReactElement, ReactNode } from 'react';

import { useAccountControllers } from '@/hooks/account/useAccountControllers';
import { useTakeOverHandler } from '@/hooks/sync/useTakeOverHandler';
import { useAreFontsSettled } from '@/hooks/useAreFontsSettled';
import { useObservableState } from '@/hooks/useObservableState';
import type { AppServices } from '@/services/appServices';

import { SessionFallback } from './SessionFallback';
import { SessionProviders } from './SessionProviders';

type Props = { services: AppServices; children: ReactNode };

/** Mounts `children` anew for each owner, so that no state passes from one to the next. */
export function SessionHost({ services, children }: Props): ReactElement | null {
  const areFontsSettled = useAreFontsSettled();
  const { sessionManager, signInFlow } = useAccountControllers(services);
  const { status, session } = useObservableState(sessionManager.state);
  useTakeOverHandler(sessionManager);

  if (session) {
    return (
      <SessionProviders
        key={session.id}
        session={session}
        sessionManager={sessionManager}
        signInFlow={signInFlow}
      >
        {children}
      </SessionProviders>
    );
  }
  if (status === 'starting' || !areFontsSettled) return null;
  return (
    <SessionFallback
      hasFailed={status === 'failed'}
      onRetry={() => void sessionManager.openSession()}
    />
  );
}
