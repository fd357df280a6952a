import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext } from 'react';

import type { Continuation } from '@/store/account/pendingSignIn';

import { useAccountContext } from './useAccountContext';

/** Returns a function that opens the sign-in page. The student returns to the current screen. */
export function useSignIn(): (action?: Continuation['action']) => void {
  const { signInFlow } = useAccountContext();
  const navigationContainer = useContext(NavigationContainerRefContext);

  return (action) => {
    void signInFlow.startSignIn({ navigationState: navigationContainer?.getRootState(), action });
  };
}
