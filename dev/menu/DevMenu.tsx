import type { ReactElement } from 'react';

import { Sheet } from '@/components/ui/Sheet';

import { BillingRows } from './BillingRows';
import { ClockOffsetRow } from './ClockOffsetRow';
import { OfflineRow } from './OfflineRow';
import { PushRows } from './PushRows';
import { UploadFailureRow } from './UploadFailureRow';

export function DevMenu({ onClose }: { onClose: () => void }): ReactElement {
  return (
    <Sheet isVisible title="Dev menu" onClose={onClose}>
      <OfflineRow />
      <ClockOffsetRow />
      <BillingRows />
      <UploadFailureRow />
      <PushRows />
    </Sheet>
  );
}
