import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useSignedInAction } from '@/hooks/account/useSignedInAction';
import { unlockedAction } from '@/store/subscription/unlockedAction';

import { useEntitlement } from './useEntitlement';

/**
 * Returns a function that runs `action`, after the paywall if the student lacks Premium. A guest
 * signs in there, so the limits of `useSignedInAction` apply. `argument` becomes part of a URL.
 */
export function usePremiumAction<Argument extends string | void = void>(
  name: string,
  action: (argument: Argument) => void,
): (argument: Argument) => void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { isPremium } = useEntitlement();
  const runSignedIn = useSignedInAction(name, action);
  const actionId = `${useRoute().key}/${name}`;

  const runUnlockedAction = useEffectEvent(() => {
    const { id, argument } = unlockedAction.getValue() ?? {};
    if (id !== actionId) return;
    unlockedAction.setValue(undefined);
    runSignedIn(argument as Argument);
  });

  useEffect(() => {
    if (isFocused) runUnlockedAction();
  }, [isFocused]);

  return (argument) => {
    if (isPremium) {
      runSignedIn(argument);
      return;
    }
    // As an `onPress` handler this function receives an event, which is no route parameter.
    const params = typeof argument === 'string' ? { actionId, argument } : { actionId };
    navigation.navigate('Paywall', params);
  };
}
