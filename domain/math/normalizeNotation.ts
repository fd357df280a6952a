import { normalizeTypography } from '../text/normalizeText';

type Replacement = readonly [pattern: RegExp, replacement: string];

const WORD_PATTERN = /[a-zăâîșț]{2}/i;
const SUPERSCRIPT_PATTERN = /[⁰¹²³⁴-⁹⁺⁻ⁿˣ]+/g;
const SUBSCRIPT_PATTERN = /[₀-₉ₙ]+/g;
const VULGAR_FRACTION_PATTERN = /(?:(\d+) ?)?([¼-¾⅐-⅞])/g;

/** Matches whole words only. `\b` cannot do that next to a letter with a diacritic. */
function createWordReplacement(words: string, symbol: string): Replacement {
  return [new RegExp(`(^|[^a-zăâîșț])(?:${words})(?![a-zăâîșț])`, 'gi'), `$1${symbol}`];
}

/** Applied in order, before SYMBOL_REPLACEMENTS. */
const WORD_REPLACEMENTS: readonly Replacement[] = [
  [/^(?:nu (?:are|exist[aă]|sunt)|f[aă]r[aă]|nici ?o) solu[tț]i[ei](?: real[aăe])?/i, '∅'],
  [/radical de ordin(?:ul)? (\d+) din/gi, 'root_$1 '],
  [/log(?:aritm)? [iî]n baza (\S+) din/gi, 'log_($1) '],
  // A final "rad" is the unit of angles.
  [/(^|[^g])rad(?:ical)?(?: din)?(?= ?[\d(]| [a-z]|x)/gi, '$1√'],
  createWordReplacement('(?:mul[tț]imea? )?vid[aă]', '∅'),
  createWordReplacement('infinity?|inf|oo', '∞'),
  createWordReplacement('apar[tț]ine(?: lui)?|[iî]n', '∈'),
  createWordReplacement('reunit(?: cu)?', '∪'),
  createWordReplacement('sau|or', '∨'),
  createWordReplacement('[sș]i|and', '∧'),
  createWordReplacement('plus', '+'),
  createWordReplacement('minus', '-'),
  createWordReplacement('supra|pe', '/'),
  createWordReplacement('(?:de )?grade celsius', '°C'),
  createWordReplacement('(?:de )?grade', '°'),
  createWordReplacement('la sut[aă]', '%'),
];

const SYMBOL_REPLACEMENTS: readonly Replacement[] = [
  [/∛|cbrt/gi, 'root_(3)'],
  [/∜/g, 'root_(4)'],
  [/\*\*/g, '^'],
  [/[·⋅∙•×∗]/g, '*'],
  // The name of a line, as in "d: y = 2x".
  [/^[a-z]{1,2}\d? ?: ?(?=y ?=)/i, ''],
  // In 1/2 : 3/4 the divisor is the whole fraction.
  [/[:÷] ?(\d+\/\d+)/g, '/($1)'],
  [/[:÷⁄∕]/g, '/'],
  [/<=|⩽/g, '≤'],
  [/>=|⩾/g, '≥'],
  // After a digit, "!=" is a factorial and an equals sign.
  [/([a-z] ?)(?:!=|<>)/gi, '$1≠'],
  [/\+\/?-/g, '±'],
  [/[Øø⌀]/g, '∅'],
  [/[∊ϵε]/g, '∈'],
  [/∖/g, '\\'],
  [/^= ?| ?[.;]$/g, ''],
];

function applyReplacements(text: string, replacements: readonly Replacement[]): string {
  return replacements.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}

/**
 * Rewrites Romanian words and keyboard variants to one symbol each. Letter case is kept, because
 * units and labels depend on it.
 */
export function normalizeNotation(input: string): string {
  // NFKC would flatten these characters into plain digits and letters, so they go first.
  const linearText = input
    .trim()
    .replace(/[,;]?\s*[\r\n]\s*/g, '; ')
    .replace(/(^|[\s(=+*/-])³√/g, '$1∛')
    .replace(SUPERSCRIPT_PATTERN, '^($&)')
    .replace(SUBSCRIPT_PATTERN, '_($&)')
    .replace(VULGAR_FRACTION_PATTERN, '($1+$2)')
    .replace(/[º˚]/g, '°');
  const text = normalizeTypography(normalizeTypography(linearText).normalize('NFKC'));
  const symbolicText = WORD_PATTERN.test(text) ? applyReplacements(text, WORD_REPLACEMENTS) : text;
  return applyReplacements(symbolicText, SYMBOL_REPLACEMENTS);
}
