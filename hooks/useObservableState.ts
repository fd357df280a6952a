import { useSyncExternalStore } from 'react';

import type { ObservableState } from '@/store/ObservableState';

export function useObservableState<Value>(state: ObservableState<Value>): Value {
  return useSyncExternalStore(state.subscribe, state.getValue);
}
