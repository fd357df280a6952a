export type NetworkMonitor = {
  /** Returns the last known state, which is true until the device reports otherwise. */
  isOnline(): boolean;
  /** Calls `listener` after each change. Returns the unsubscribe function. */
  onChange(listener: (isOnline: boolean) => void): () => void;
};

export type SettableNetworkMonitor = NetworkMonitor & { setIsOnline(isOnline: boolean): void };

export function createNetworkMonitor(): SettableNetworkMonitor {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isCurrentlyOnline = true;

  return {
    isOnline: () => isCurrentlyOnline,
    onChange(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setIsOnline(isOnline) {
      if (isOnline === isCurrentlyOnline) return;
      isCurrentlyOnline = isOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
}
