import { type Failure, locateFailures } from '../failures';
import type { FigureSource } from '../source/sourceTypes';
import { getFigurePaths } from './markdownNodes';
import type { LocatedValue } from './uniquenessRules';

/** Fails on a figure that `markdownTexts` show but that has no file, and on an unused file. */
export function checkFigureReferences(
  markdownTexts: readonly LocatedValue[],
  figures: readonly FigureSource[],
): Failure[] {
  const existingPaths = new Set(figures.map((figure) => figure.markdownPath));
  const usedPaths = new Set(markdownTexts.flatMap((text) => getFigurePaths(text.value)));
  const missingFailures = markdownTexts.flatMap((text) => {
    const missingPaths = getFigurePaths(text.value).filter((path) => !existingPaths.has(path));
    const messages = missingPaths.map((path) => `${path} does not exist`);
    return locateFailures(text, messages);
  });
  const unusedFailures = figures
    .filter((figure) => !usedPaths.has(figure.markdownPath))
    .map(({ filePath }) => ({ filePath, message: 'no text shows this figure' }));
  return [...missingFailures, ...unusedFailures];
}
