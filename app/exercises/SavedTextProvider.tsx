import type { ReactElement, ReactNode } from 'react';

import { SavedTextContext } from '@/components/exercises/structured/SavedTextContext';
import { useAppSelector } from '@/hooks/useStore';
import { selectRecord } from '@/store/records/recordSelectors';

type Props = { exerciseId: string; children: ReactNode };

export function SavedTextProvider({ exerciseId, children }: Props): ReactElement {
  const savedText = useAppSelector((state) => selectRecord(state, 'drafts', exerciseId));
  return <SavedTextContext value={savedText}>{children}</SavedTextContext>;
}
