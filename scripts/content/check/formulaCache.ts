import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import writeFileAtomic from 'write-file-atomic';

import { renderedFormulaKeys } from '../rules/formulaRules';

const CACHE_DIRECTORY = 'node_modules/.cache/content-check';
const RENDERER_FILES = [
  'components/markdown/renderFormula.ts',
  'components/markdown/flattenFormulaSvg.ts',
  'generated/vendor/mathjax.js',
];

/** The path contains a hash of the renderer, so a changed renderer starts with an empty cache. */
export function getFormulaCachePath(): string {
  const hash = createHash('sha256');
  for (const filePath of RENDERER_FILES) hash.update(readFileSync(filePath));
  return path.join(CACHE_DIRECTORY, `formulas-${hash.digest('hex')}.txt`);
}

export function loadFormulaCache(cachePath: string): void {
  if (!existsSync(cachePath)) return;
  for (const key of readFileSync(cachePath, 'utf8').split('\n')) renderedFormulaKeys.add(key);
}

export function saveFormulaCache(cachePath: string): void {
  mkdirSync(path.dirname(cachePath), { recursive: true });
  writeFileAtomic.sync(cachePath, [...renderedFormulaKeys].join('\n'));
}
