import type { ReactElement } from 'react';

import { Sheet } from '@/components/ui/Sheet';

import { ClockOffsetRow } from './ClockOffsetRow';
import { OfflineRow } from './OfflineRow';

export function DevMenu({ onClose }: { onClose: () => void }): ReactElement {
  return (
    <Sheet isVisible title="Dev menu" onClose={onClose}>
      <OfflineRow />
      <ClockOffsetRow />
    </Sheet>
  );
}
