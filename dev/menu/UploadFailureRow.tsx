import type { ReactElement } from 'react';

import { SwitchRow } from '@/components/ui/SwitchRow';
import { useObservableState } from '@/hooks/useObservableState';

import { isUploadFailureSimulated } from '../fakeMediaStore';

export function UploadFailureRow(): ReactElement {
  const isOn = useObservableState(isUploadFailureSimulated);
  return (
    <SwitchRow title="Upload failure" isOn={isOn} onChange={isUploadFailureSimulated.setValue} />
  );
}
