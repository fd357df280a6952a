import { isEnclosed, maskBrackets, splitTopLevel, stripBrackets } from './brackets';
import { MathInputError } from './MathInputError';
import type { Chain } from './mathTypes';
import { parseConstantChain } from './parseChain';

const ROW_BRACKETS = ['()', '[]'];
/** With one of these in a list, a comma directly between digits is decimal. */
const EXPLICIT_SEPARATOR_PATTERN = /[;∨∧=]|, | ,/;
const REPEATING_DECIMAL_COMMA_PATTERN = /(\d),(?=\d*\(\d+\))/g;
const SET_LABEL_PATTERN = /^[^=∈{;∨∧]+[=∈] ?(?=[{∅])/;
/** The label of two solutions, as in `x1,2 = ±3`. */
const DOUBLE_INDEX_PATTERN = /([a-z])_?[({]?\d\)?, ?_?\(?\d[)}]? ?=/gi;
/** `A` in `A(2, 7)`, or the left side of `(x, y) = (2, 7)`. */
const TUPLE_LABEL_PATTERN = /^(?:[a-z]\w?'* ?=?|\([a-z][\w,; ]*\) ?=) ?(?=[([])/i;
/** Names whose alphabetical order is their order in a tuple. */
const ORDERED_NAMES_PATTERN = /^(?:x?y?z?|a?b?c?d?|m?n?p?|([a-z])\d(?:\1\d)+)$/;

function splitExplicitList(text: string): string[] {
  const separatedText = text
    .replace(/(\d),(?=\d|\(\d+\))/g, '$1.')
    .replace(/[,;] ?(?=[∨∧])/g, '')
    .replace(/(= ?-?[\d./]+) (?=[a-z]\w* ?=)/gi, '$1;');
  return splitTopLevel(separatedText, /[;,∨∧]/);
}

/** Splits a list. Every comma separates, unless the list also has a clearer separator. */
export function splitList(text: string): string[] {
  const hasExplicitSeparator = EXPLICIT_SEPARATOR_PATTERN.test(maskBrackets(text));
  if (hasExplicitSeparator) return splitExplicitList(text);
  return splitTopLevel(text.replace(REPEATING_DECIMAL_COMMA_PATTERN, '$1.'), ',');
}

/** Removes the label and the braces of `S = {…}` or `x ∈ {…}`. */
export function stripSetNotation(text: string): string {
  return stripBrackets(text.replace(SET_LABEL_PATTERN, ''), ['{}']);
}

function expandPlusMinus(text: string): string[] {
  return text.includes('±') ? [text.replace('±', '-'), text.replace('±', '+')] : [text];
}

export function parseSolutionSet(text: string, expectedUnit?: string): Chain[] {
  // "1,5" is one solution or two, and has no braces or label to tell which.
  if (/^[-+]?\d+,\d+$/.test(text)) throw new MathInputError('ambiguousComma');
  const listText = stripSetNotation(text.replace(DOUBLE_INDEX_PATTERN, '$1='));
  if (listText === '' || listText === '∅') return [];

  const lastLink = splitTopLevel(listText, /[=∈]/).at(-1) ?? '';
  const isInterval =
    isEnclosed(lastLink, ['()', '[]', '(]', '[)']) && splitList(lastLink.slice(1, -1)).length > 1;
  if (isInterval) throw new MathInputError('wrongShape');

  const elementTexts = /^± ?\d+,\d+$/.test(listText) ? [listText] : splitList(listText);
  return elementTexts
    .flatMap(expandPlusMinus)
    .map((elementText) => parseConstantChain(elementText, expectedUnit));
}

function getName({ label = '' }: Chain): string {
  return label.toLowerCase().replace(/[_()]/g, '');
}

/** Returns whether all `elements` have names, such as `n` and `k`, that do not fix their order. */
export function hasUnorderedNames(elements: Chain[]): boolean {
  const names = elements.map(getName).sort();
  return !names.includes('') && !ORDERED_NAMES_PATTERN.test(names.join(''));
}

/** Reorders `y = 1, x = 3`. The key has no names, so other names must be in alphabetical order. */
function sortByName(elements: Chain[]): Chain[] {
  if (!elements.every(({ label }) => label)) return elements;
  const names = elements.map(getName);
  const sortedNames = [...names].sort();
  if (names.join() === sortedNames.join()) return elements;
  if (hasUnorderedNames(elements)) throw new MathInputError('ambiguousOrder');
  return [...elements].sort(
    (left, right) => sortedNames.indexOf(getName(left)) - sortedNames.indexOf(getName(right)),
  );
}

export function parseTuple(text: string, expectedUnit?: string): Chain[] {
  const unlabeledText = stripSetNotation(text).replace(TUPLE_LABEL_PATTERN, '');
  const listText = isEnclosed(unlabeledText, ROW_BRACKETS) ? unlabeledText.slice(1, -1) : text;
  const elementTexts = splitList(listText.trim());
  if (elementTexts.length < 2 || text.includes('∨')) throw new MathInputError('wrongShape');
  return sortByName(
    elementTexts.map((elementText) => parseConstantChain(elementText, expectedUnit)),
  );
}

function splitRow(text: string, hasDecimalCommas: boolean): string[] {
  if (EXPLICIT_SEPARATOR_PATTERN.test(maskBrackets(text))) return splitExplicitList(text);
  // "1 -2" is two cells, and "1 - 2" is one.
  const cellTexts = splitTopLevel(text.replace(/ ?([-+*/^]) /g, '$1'), ' ');
  return cellTexts.length > 1 || hasDecimalCommas ? cellTexts : splitList(text);
}

function splitMatrix(text: string): string[][] {
  const bracketedRows = splitTopLevel(text.replace(/\] ?\[/g, '],['), /[,;]/);
  if (!bracketedRows.every((rowText) => isEnclosed(rowText, ROW_BRACKETS))) {
    return splitTopLevel(text, ';').map((rowText) => splitRow(rowText, false));
  }
  const hasDecimalCommas = maskBrackets(text).includes(';');
  return bracketedRows.map((rowText) =>
    splitRow(stripBrackets(rowText, ROW_BRACKETS), hasDecimalCommas),
  );
}

/** Parses `[[1, 2], [3, 4]]`, `[[1; 2]; [3; 4]]` or `(1 2; 3 4)`, with an optional label. */
export function parseMatrix(text: string): Chain[][] {
  const linkTexts = splitTopLevel(text, '=');
  const rows = splitMatrix(stripBrackets(linkTexts.pop() ?? '', ROW_BRACKETS));
  const hasSecondMatrix = linkTexts.some((linkText) => /[,;]/.test(linkText));
  const isRectangular = new Set(rows.map((row) => row.length)).size === 1;
  if (hasSecondMatrix || !isRectangular || rows.flat().length < 2) {
    throw new MathInputError('wrongShape');
  }
  return rows.map((row) => row.map((cellText) => parseConstantChain(cellText)));
}
