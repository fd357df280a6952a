import { useEffect, useState } from 'react';

import type { FormulaResult } from './renderFormula';

export type FormulaState = FormulaResult | { status: 'loading' };

export type FormulaRenderer = (tex: string, isDisplay: boolean) => FormulaState;

const renderLoadingFormula: FormulaRenderer = () => ({ status: 'loading' });
const renderFailedFormula: FormulaRenderer = () => ({
  status: 'failed',
  message: 'the MathJax bundle failed to load',
});

let loadedRenderer: FormulaRenderer | undefined;

/** Evaluates MathJax ahead of the first formula. Never rejects. */
export async function preloadFormulaRenderer(): Promise<void> {
  try {
    loadedRenderer = (await import('./renderFormula')).renderFormula;
  } catch {
    // On the web the bundle is a request that can fail. The next text with a formula retries it.
  }
}

/** Returns the function that typesets formulas, and loads MathJax once `hasFormula` is true. */
export function useFormulaRenderer(hasFormula: boolean): FormulaRenderer {
  const [renderer, setRenderer] = useState(() => loadedRenderer);

  useEffect(() => {
    if (!hasFormula || renderer) return;
    void preloadFormulaRenderer().then(() => {
      setRenderer(() => loadedRenderer ?? renderFailedFormula);
    });
  }, [hasFormula, renderer]);

  return loadedRenderer ?? renderer ?? renderLoadingFormula;
}
