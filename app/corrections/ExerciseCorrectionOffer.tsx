import type { ReactElement } from 'react';
import { useStore } from 'react-redux';

import type { RootState } from '@/store/createAppStore';
import { selectDraft } from '@/store/exercises/drafts';

import { CorrectionOffer } from './CorrectionOffer';

/** Offers the correction of the stored draft of a structured exercise. */
export function ExerciseCorrectionOffer({ exerciseId }: { exerciseId: string }): ReactElement {
  const store = useStore<RootState>();
  return (
    <CorrectionOffer
      canAddPhotos
      source={{ exerciseId, simulationAttemptId: null }}
      getAnswer={() => selectDraft(store.getState(), exerciseId)}
    />
  );
}
