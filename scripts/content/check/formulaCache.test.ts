import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { renderedFormulaKeys } from '../rules/formulaRules';
import { checkMarkdown } from '../rules/markdownRules';
import { loadFormulaCache, saveFormulaCache } from './formulaCache';

describe('formula cache', () => {
  const cacheDirectory = mkdtempSync(path.join(tmpdir(), 'formula-cache-'));
  const cachePath = path.join(cacheDirectory, 'formulas.txt');

  afterAll(() => rmSync(cacheDirectory, { recursive: true }));

  it('restores only the formulas that rendered', () => {
    checkMarkdown('$x^2$ și $\\tg x$');
    saveFormulaCache(cachePath);
    renderedFormulaKeys.clear();

    loadFormulaCache(cachePath);

    expect([...renderedFormulaKeys]).toEqual([expect.stringContaining('x^2')]);
  });
});
