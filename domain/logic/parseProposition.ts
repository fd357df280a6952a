import { normalizeText, normalizeTypography } from '../text/normalizeText';
import {
  createProposition,
  type Proposition,
  PROPOSITION_TYPES,
  type PropositionType,
  type Term,
} from './proposition';
import { QUANTIFIERS } from './quantifiers';
import type { Vocabulary } from './sentence';

const MAX_PROPOSITION_LENGTH = 200;

export type ParsedProposition = { proposition: Proposition; vocabulary: Vocabulary };

export type ParseFailureReason =
  | 'empty'
  | 'tooLong'
  | 'noQuantifier'
  | 'noCopula'
  | 'severalCopulas'
  | 'missingTerm'
  | 'ambiguousNegation'
  | 'identicalTerms';

export type ParseResult =
  ({ status: 'parsed' } & ParsedProposition) | { status: 'failed'; reason: ParseFailureReason };

const FORMULA_PATTERN = /^(~?[a-z])([aeio])(~?[a-z])$/i;
const NEGATION_PREFIX_PATTERN = /^(?:~|non[- ])/i;
const SURROUNDING_PUNCTUATION_PATTERN = /^["' ]+|["'.,;!? ]+$/g;
const INDEFINITE_ARTICLE_PATTERN = /^(?:un|o|ni[sș]te) /i;
const SINGULAR_COPULAS = ['este', 'e'];
const COPULAS = ['sunt', 'sint', ...SINGULAR_COPULAS];

function createFailure(reason: ParseFailureReason): ParseResult {
  return { status: 'failed', reason };
}

function removeNegation(termText: string): string {
  return termText.replace(NEGATION_PREFIX_PATTERN, '');
}

function isLetterTerm(termText: string): boolean {
  return /^[a-z]$/i.test(removeNegation(termText));
}

function createTerm(termText: string, symbol = removeNegation(termText).toUpperCase()): Term {
  return { symbol, isNegated: NEGATION_PREFIX_PATTERN.test(termText) };
}

function parseLetterTerms(
  subjectText: string,
  type: PropositionType,
  predicateText: string,
): ParseResult {
  const subject = createTerm(subjectText);
  const predicate = createTerm(predicateText);
  if (subject.symbol === predicate.symbol) return createFailure('identicalTerms');
  return { status: 'parsed', proposition: { type, subject, predicate }, vocabulary: {} };
}

function parseFormula(text: string): ParseResult | undefined {
  // `Nic` and `Toa` match FORMULA_PATTERN while a sentence is being typed.
  if (QUANTIFIERS.some(({ phrase }) => phrase.startsWith(text.toLowerCase()))) return undefined;
  const [, subjectText, typeLetter, predicateText] =
    FORMULA_PATTERN.exec(text.replaceAll(' ', '')) ?? [];
  const type = PROPOSITION_TYPES.find((candidate) => candidate === typeLetter?.toUpperCase());
  return subjectText && type && predicateText
    ? parseLetterTerms(subjectText, type, predicateText)
    : undefined;
}

function parseSentence(text: string): ParseResult {
  const quantifier = QUANTIFIERS.find(({ phrase }) =>
    `${normalizeText(text)} `.startsWith(`${phrase} `),
  );
  if (!quantifier) return createFailure('noQuantifier');

  const words = text.split(' ').slice(quantifier.phrase.split(' ').length);
  const wordKeys = words.map(normalizeText);
  const [copula, secondCopula] = wordKeys.filter((key) => COPULAS.includes(key));
  if (!copula) return createFailure('noCopula');
  if (secondCopula) return createFailure('severalCopulas');

  const copulaIndex = wordKeys.indexOf(copula);
  const negationIndex = copulaIndex - (wordKeys[copulaIndex - 1] === 'mai' ? 2 : 1);
  const isCopulaNegated = wordKeys[negationIndex] === 'nu';
  const type = isCopulaNegated ? quantifier.negatedCopulaType : quantifier.plainCopulaType;
  const subjectText = words.slice(0, isCopulaNegated ? negationIndex : copulaIndex).join(' ');
  const predicateText = words
    .slice(copulaIndex + 1)
    .join(' ')
    .replace(INDEFINITE_ARTICLE_PATTERN, '');
  if (!removeNegation(subjectText) || !removeNegation(predicateText))
    return createFailure('missingTerm');
  if (!type) return createFailure('ambiguousNegation');
  if (isLetterTerm(subjectText) && isLetterTerm(predicateText)) {
    return parseLetterTerms(subjectText, type, predicateText);
  }

  const predicateForm = SINGULAR_COPULAS.includes(copula) ? 'singular' : 'plural';
  return {
    status: 'parsed',
    proposition: {
      type,
      subject: createTerm(subjectText, 'S'),
      predicate: createTerm(predicateText, 'P'),
    },
    vocabulary: {
      S: { ...quantifier.subjectGenders, [quantifier.subjectForm]: removeNegation(subjectText) },
      P: { [predicateForm]: removeNegation(predicateText) },
    },
  };
}

/** Parses a formula such as `Se~P`, or a Romanian sentence with or without diacritics. */
export function parseProposition(input: string): ParseResult {
  if (input.length > MAX_PROPOSITION_LENGTH) return createFailure('tooLong');
  const text = normalizeTypography(input).replace(SURROUNDING_PUNCTUATION_PATTERN, '');
  if (text === '') return createFailure('empty');
  return parseFormula(text) ?? parseSentence(text);
}

/** Parses a route parameter. A missing or invalid one gives `SaP`. */
export function parsePropositionOrDefault(input = ''): ParsedProposition {
  const result = parseProposition(input);
  return result.status === 'parsed'
    ? result
    : { proposition: createProposition('S', 'A', 'P'), vocabulary: {} };
}
