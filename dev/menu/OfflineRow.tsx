import type { ReactElement } from 'react';

import { SwitchRow } from '@/components/ui/SwitchRow';
import { useObservableState } from '@/hooks/useObservableState';

import { isOfflineSimulated } from '../simulatedNetwork';

export function OfflineRow(): ReactElement {
  const isOffline = useObservableState(isOfflineSimulated);
  return <SwitchRow title="Offline" isOn={isOffline} onChange={isOfflineSimulated.setValue} />;
}
