import type { ReactNode } from 'react';

/** A phone runs one instance of the app, so only the web needs a lock. */
export function TabLockGate({ children }: { children: ReactNode }): ReactNode {
  return children;
}
