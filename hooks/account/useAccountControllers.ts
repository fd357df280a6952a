import { useEffect, useState } from 'react';
import { Linking } from 'react-native';

import type { AppServices } from '@/services/appServices';
import { SessionManager } from '@/store/account/SessionManager';
import { SignInFlow } from '@/store/account/SignInFlow';

import type { AccountContextValue } from './useAccountContext';

/** Opens the first session, and passes every incoming link to the sign-in flow. */
export function useAccountControllers(services: AppServices): Omit<AccountContextValue, 'session'> {
  const [sessionManager] = useState(() => new SessionManager(services));
  const [signInFlow] = useState(() => new SignInFlow(services, sessionManager));

  useEffect(() => {
    const launch = signInFlow.handleLaunch(() => Linking.getInitialURL());
    const subscription = Linking.addEventListener('url', ({ url }) => {
      void launch.then(() => signInFlow.handleUrl(url));
    });
    return () => subscription.remove();
  }, [signInFlow]);

  return { sessionManager, signInFlow };
}
