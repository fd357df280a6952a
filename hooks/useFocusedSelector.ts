import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { useStore } from 'react-redux';

import type { RootState } from '@/store/createAppStore';

function skipSubscription(): () => void {
  return () => undefined;
}

/**
 * Like `useAppSelector`, but does not run `selector` on store changes while the screen is covered.
 * Use it for a memoized selector that scans a whole collection, so that a hidden screen adds no
 * work to each answer or rating.
 */
export function useFocusedSelector<Result>(selector: (state: RootState) => Result): Result {
  const store = useStore<RootState>();
  const subscribe = useIsFocused() ? store.subscribe : skipSubscription;
  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}
