import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';

import { useAppSelector } from '@/hooks/useStore';
import { selectDraft } from '@/store/exercises/drafts';

import { CorrectionOffer } from './CorrectionOffer';

/** Offers the correction of the stored draft of a structured exercise. */
export function ExerciseCorrectionOffer({ exerciseId }: { exerciseId: string }): ReactElement {
  const draft = useAppSelector((state) => selectDraft(state, exerciseId), shallowEqual);
  return <CorrectionOffer source={{ exerciseId, simulationAttemptId: null }} answer={draft} />;
}
