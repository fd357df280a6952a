import { convertTexToSvg } from '../../generated/vendor/mathjax';
import { flattenFormulaSvg } from './flattenFormulaSvg';

/** Sizes are in em. `height` is the total height, of which `depth` lies below the baseline. */
export type RenderedFormula = {
  status: 'rendered';
  svg: string;
  width: number;
  height: number;
  depth: number;
};

export type FormulaResult = RenderedFormula | { status: 'failed'; message: string };

const UNITS_PER_EM = 1000;
/** Keeps the edge of a glyph from being clipped when the view is snapped to pixels. */
const PADDING_UNITS = 40;
const MAX_CACHE_SIZE = 1000;
const MAX_TEX_LENGTH = 2000;
const MAX_BRACE_DEPTH = 10;
/** Android draws an SVG into a bitmap of its full size. */
const MAX_WIDTH_EM = 80;
const MAX_HEIGHT_EM = 40;

/** Commands that create a link, keep state between formulas, or expand exponentially. */
const FORBIDDEN_COMMAND =
  /\\(?:ref|eqref|label|tag|mmlToken|DeclareMathOperator|newcolumntype|pmb)(?![a-zA-Z])/;
/** MathJax allocates every column of `*{n}{c}` and `\begin{alignat}{n}` before it checks `n`. */
const EXCESSIVE_COLUMN_COUNT = /\*\s*\{\s*\d{3,}\s*\}|at\*?\s*\}\s*(?:\[[^\]]*\]\s*)?\{\s*\d{3,}/;

const ROOT_SVG = /^<svg [^>]*viewBox="([^"]+)"[^>]*>(.*)<\/svg>$/s;

const resultsByKey = new Map<string, FormulaResult>();

function getBraceDepth(tex: string): number {
  let depth = 0;
  let maxDepth = 0;
  for (const [token] of tex.matchAll(/\\.|[{}]/g)) {
    if (token === '{') depth += 1;
    if (token === '}') depth = Math.max(0, depth - 1);
    maxDepth = Math.max(maxDepth, depth);
  }
  return maxDepth;
}

function validateTex(tex: string): void {
  if (tex.length > MAX_TEX_LENGTH) {
    throw new RangeError(`tex.length must be at most ${MAX_TEX_LENGTH}, received ${tex.length}`);
  }
  if (getBraceDepth(tex) > MAX_BRACE_DEPTH) {
    throw new RangeError(`tex must nest at most ${MAX_BRACE_DEPTH} levels of braces`);
  }
  const forbiddenMatch = FORBIDDEN_COMMAND.exec(tex) ?? EXCESSIVE_COLUMN_COUNT.exec(tex);
  if (forbiddenMatch) throw new SyntaxError(`tex must not contain ${forbiddenMatch[0]}`);
}

/** TeX reads `%` as the start of a comment, which would silently cut `20% + 5` short. */
function escapePercentSigns(tex: string): string {
  return tex.replace(/\\.|%/g, (token) => (token === '%' ? '\\%' : token));
}

function padViewBox(viewBox: string): number[] {
  const [minX = 0, minY = 0, width = 0, height = 0] = viewBox.split(' ').map(Number);
  return [
    minX - PADDING_UNITS,
    minY - PADDING_UNITS,
    width + 2 * PADDING_UNITS,
    height + 2 * PADDING_UNITS,
  ];
}

function typesetFormula(tex: string, isDisplay: boolean): RenderedFormula {
  validateTex(tex);
  const markup = convertTexToSvg(escapePercentSigns(tex), isDisplay);
  const [, viewBox, content] = ROOT_SVG.exec(markup) ?? [];
  if (!viewBox || !content) throw new SyntaxError('tex must produce an SVG of a fixed width');

  const paddedViewBox = padViewBox(viewBox);
  const [, top = 0, width = 0, height = 0] = paddedViewBox.map((value) => value / UNITS_PER_EM);
  if (width > MAX_WIDTH_EM || height > MAX_HEIGHT_EM) {
    throw new RangeError(
      `size must be at most ${MAX_WIDTH_EM} x ${MAX_HEIGHT_EM} em, received ${width} x ${height}`,
    );
  }
  const svg = `<svg viewBox="${paddedViewBox.join(' ')}">${flattenFormulaSvg(content)}</svg>`;
  return { status: 'rendered', svg, width, height, depth: top + height };
}

function getUncachedResult(tex: string, isDisplay: boolean): FormulaResult {
  try {
    return typesetFormula(tex, isDisplay);
  } catch (error) {
    return { status: 'failed', message: error instanceof Error ? error.message : String(error) };
  }
}

/** Typesets `tex` as an SVG in `currentColor`. Importing this module evaluates MathJax. */
export function renderFormula(tex: string, isDisplay = false): FormulaResult {
  const key = `${isDisplay}:${tex}`;
  const result = resultsByKey.get(key) ?? getUncachedResult(tex, isDisplay);

  // A Map iterates in insertion order, so its first key is the least recently used.
  resultsByKey.delete(key);
  resultsByKey.set(key, result);
  if (resultsByKey.size > MAX_CACHE_SIZE) {
    const [oldestKey = key] = resultsByKey.keys();
    resultsByKey.delete(oldestKey);
  }
  return result;
}
