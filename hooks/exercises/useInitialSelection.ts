import { useState } from 'react';
import { useStore } from 'react-redux';

import type { RootState } from '@/store/createAppStore';

/** Returns what `selector` gave when the component mounted, and ignores later store changes. */
export function useInitialSelection<Result>(selector: (state: RootState) => Result): Result {
  const store = useStore<RootState>();
  const [result] = useState(() => selector(store.getState()));
  return result;
}
