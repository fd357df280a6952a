import type { MathInputReason } from './mathTypes';
import { normalizeNotation } from './normalizeNotation';
import { E_NOTATION_PATTERN } from './parseQuantity';

interface Ambiguity {
  reason: MathInputReason;
  pattern: RegExp;
  /** One unambiguous spelling for each meaning of a match. */
  replacements: string[];
}

interface Reading {
  reason: MathInputReason;
  text: string;
}

/** Bounds the number of readings, which is exponential in the number of matches. */
const MAX_INDEPENDENT_MATCH_COUNT = 4;

const AMBIGUITIES: Ambiguity[] = [
  // 1.500
  {
    reason: 'ambiguousThousands',
    pattern: /\b([1-9]\d{0,2})[.,](\d{3})(?!\d)/g,
    replacements: ['$&', '$1$2'],
  },
  // {0,5}
  { reason: 'ambiguousComma', pattern: /,(\d)/g, replacements: ['.$1', ', $1'] },
  // 10 100
  { reason: 'wrongShape', pattern: / (\d{3})/g, replacements: ['$&', '; $1'] },
  // 5e-3
  {
    reason: 'ambiguousExponent',
    pattern: E_NOTATION_PATTERN,
    replacements: ['$1*10^($2)', '$1*e$2'],
  },
  // 10 e, for ten electrons
  { reason: 'ambiguousAbbreviation', pattern: /^(\d+) e$/gi, replacements: ['$1'] },
  // 1/2x, e^2x, √2x
  {
    reason: 'ambiguousGrouping',
    pattern: /([/^√]|sqrt) ?((?:[\w√π]|\([^()]*\)){2,})/g,
    replacements: ['$&', '$1($2)'],
  },
  // 1/2x^2
  {
    reason: 'ambiguousGrouping',
    pattern: /\/ ?(\w+\^(?:\w|\([^()]*\)))/g,
    replacements: ['$&', '/($1)'],
  },
  // radical din x+1
  {
    reason: 'ambiguousGrouping',
    pattern: /√ ?([\w^]+ ?[-+/] ?[\w^]+)/g,
    replacements: ['$&', '√($1)'],
  },
  // ln 3/2
  {
    reason: 'ambiguousGrouping',
    pattern: /(ln|lg|sin|cos|tg) ?(\w+\/\w+)/gi,
    replacements: ['$&', '$1($2)'],
  },
];

function listSpellings(text: string, { pattern, replacements }: Ambiguity): string[] {
  const matches = [...text.matchAll(pattern)];
  if (matches.length > MAX_INDEPENDENT_MATCH_COUNT) {
    return replacements.map((replacement) => text.replace(pattern, replacement));
  }
  let spellings = [text];
  // From the last match to the first, so that a replacement shifts no pending index.
  for (const { 0: matchedText, index } of matches.reverse()) {
    spellings = spellings.flatMap((spelling) =>
      replacements.map(
        (replacement) =>
          spelling.slice(0, index) +
          matchedText.replace(pattern, replacement) +
          spelling.slice(index + matchedText.length),
      ),
    );
  }
  return spellings.filter((spelling) => spelling !== text);
}

/** Returns what else a student may have meant by `input`, besides its conventional reading. */
export function listAlternativeReadings(input: string): Reading[] {
  const normalizedText = normalizeNotation(input);
  return AMBIGUITIES.flatMap((ambiguity) =>
    listSpellings(normalizedText, ambiguity).map((text) => ({ reason: ambiguity.reason, text })),
  );
}
