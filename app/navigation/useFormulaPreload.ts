import { useEffect } from 'react';

import { preloadFormulaRenderer } from '@/components/markdown/useFormulaRenderer';
import type { SubjectId } from '@/domain/subjects/subjectIds';
import { useAppSelector } from '@/hooks/useStore';
import { selectChosenSubjects } from '@/store/subjects/chosenSubjects';

/** The other subjects have few formulas or none, and load MathJax at the first one. */
const FORMULA_SUBJECT_IDS: readonly SubjectId[] = [
  'mathematics',
  'computer-science',
  'physics',
  'chemistry',
  'biology',
  'economics',
];

/** Loads MathJax when the app is first idle, if a chosen subject has formulas. */
export function useFormulaPreload(): void {
  const hasFormulas = useAppSelector((state) =>
    selectChosenSubjects(state).some(({ id }) => FORMULA_SUBJECT_IDS.includes(id)),
  );

  useEffect(() => {
    // Safari has no requestIdleCallback.
    if (!hasFormulas || typeof requestIdleCallback === 'undefined') return;
    const callbackId = requestIdleCallback(() => void preloadFormulaRenderer());
    return () => cancelIdleCallback(callbackId);
  }, [hasFormulas]);
}
