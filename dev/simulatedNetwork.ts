import { createNetworkMonitor, type NetworkMonitor } from '@/services/networkMonitor';
import { ObservableState } from '@/store/ObservableState';

import { EMULATOR_PORTS } from './emulatorConfig';

export const isOfflineSimulated = new ObservableState(false);

function isEmulatorRequest(resource: RequestInfo | URL): boolean {
  const url = resource instanceof Request ? resource.url : String(resource);
  return Object.values(EMULATOR_PORTS).some((port) => url.includes(`:${port}/`));
}

/**
 * While `isOfflineSimulated` is true, the returned monitor reports no connection and the Firebase
 * SDK's requests fail. Metro stays reachable.
 */
export function installSimulatedNetwork(deviceMonitor: NetworkMonitor): NetworkMonitor {
  const deviceFetch = globalThis.fetch;
  globalThis.fetch = (resource: RequestInfo | URL, options?: RequestInit) =>
    isOfflineSimulated.getValue() && isEmulatorRequest(resource)
      ? Promise.reject(new TypeError('Network request failed'))
      : deviceFetch(resource, options);

  const networkMonitor = createNetworkMonitor();
  function updateMonitor(): void {
    networkMonitor.setIsOnline(deviceMonitor.isOnline() && !isOfflineSimulated.getValue());
  }
  deviceMonitor.onChange(updateMonitor);
  isOfflineSimulated.subscribe(updateMonitor);
  return networkMonitor;
}
