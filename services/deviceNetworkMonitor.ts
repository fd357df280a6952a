import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import { createNetworkMonitor, type NetworkMonitor } from './networkMonitor';

export function createDeviceNetworkMonitor(): NetworkMonitor {
  const networkMonitor = createNetworkMonitor();

  // `isInternetReachable` is false on a network that blocks the system's own connectivity check.
  function applyState({ isConnected }: NetworkState): void {
    networkMonitor.setIsOnline(isConnected !== false);
  }

  void getNetworkStateAsync().then(applyState);
  addNetworkStateListener(applyState);
  return networkMonitor;
}
