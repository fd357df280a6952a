import { useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useAccountContext } from './useAccountContext';
import { useIsSignInExpired } from './useIsSignInExpired';
import { useSignIn } from './useSignIn';

/**
 * Returns a function that runs `action`, after sign-in if the student needs one. Sign-in mounts the
 * screen again with the account's store, so only `argument`, the route and stored records carry
 * over. `name` identifies the action within its screen.
 */
export function useSignedInAction<Argument extends string | void = void>(
  name: string,
  action: (argument: Argument) => void,
): (argument: Argument) => void {
  const { session, sessionManager } = useAccountContext();
  const isSignInExpired = useIsSignInExpired();
  const signIn = useSignIn();
  const actionId = `${useRoute().key}/${name}`;

  const runPendingAction = useEffectEvent(() => {
    const pendingAction = sessionManager.takePendingAction(actionId);
    if (pendingAction) action(pendingAction.argument as Argument);
  });

  useEffect(() => {
    // The navigators above this screen accept actions only after their own effects have run.
    const timer = setTimeout(runPendingAction);
    return () => clearTimeout(timer);
  }, [actionId]);

  return (argument) => {
    if (session.account && !isSignInExpired) action(argument);
    else signIn({ id: actionId, argument: argument as string | undefined });
  };
}
