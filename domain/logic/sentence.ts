import type { Proposition, PropositionType, Term } from './proposition';

export const GENDERS = ['masculine', 'feminine'] as const;

export type Gender = (typeof GENDERS)[number];

/** As in `elev`, `elevi` and `elevii`. */
export type NounForm = 'singular' | 'plural' | 'definitePlural';

/** A neuter noun is masculine in the singular and feminine in the plural. */
export type GenderField = 'singularGender' | 'pluralGender';

/** What the student has supplied about a term. Romanian inflection is never guessed. */
export type TermWords = Partial<Record<NounForm, string> & Record<GenderField, Gender>>;

export type Vocabulary = Record<string, TermWords | undefined>;

export type WordRequest = { symbol: string; field: NounForm | GenderField };

type SentencePattern = {
  quantifiers: Record<Gender, string>;
  genderField: GenderField;
  subjectForm: NounForm;
  copula: string;
  predicateForm: NounForm;
};

const PARTICULAR_PATTERN = {
  quantifiers: { masculine: 'Unii', feminine: 'Unele' },
  genderField: 'pluralGender',
  subjectForm: 'plural',
  predicateForm: 'plural',
} as const;

export const SENTENCE_PATTERNS: Record<PropositionType, SentencePattern> = {
  A: {
    quantifiers: { masculine: 'Toți', feminine: 'Toate' },
    genderField: 'pluralGender',
    subjectForm: 'definitePlural',
    copula: 'sunt',
    predicateForm: 'plural',
  },
  E: {
    quantifiers: { masculine: 'Niciun', feminine: 'Nicio' },
    genderField: 'singularGender',
    subjectForm: 'singular',
    copula: 'nu este',
    predicateForm: 'singular',
  },
  I: { ...PARTICULAR_PATTERN, copula: 'sunt' },
  O: { ...PARTICULAR_PATTERN, copula: 'nu sunt' },
};

function addNegation(noun: string, { isNegated }: Term): string {
  return isNegated ? `non-${noun}` : noun;
}

function joinSentence(
  { type, subject, predicate }: Proposition,
  gender: Gender,
  subjectNoun: string,
  predicateNoun: string,
): string {
  const { quantifiers, copula } = SENTENCE_PATTERNS[type];
  return [
    quantifiers[gender],
    addNegation(subjectNoun, subject),
    copula,
    addNegation(predicateNoun, predicate),
  ].join(' ');
}

/** Uses the terms' letters, as in `Toți S sunt P`, unless `vocabulary` has every word needed. */
export function formatSentence(proposition: Proposition, vocabulary: Vocabulary = {}): string {
  const { type, subject, predicate } = proposition;
  const { genderField, subjectForm, predicateForm } = SENTENCE_PATTERNS[type];
  const gender = vocabulary[subject.symbol]?.[genderField];
  const subjectNoun = vocabulary[subject.symbol]?.[subjectForm]?.trim();
  const predicateNoun = vocabulary[predicate.symbol]?.[predicateForm]?.trim();

  if (gender && subjectNoun && predicateNoun) {
    return joinSentence(proposition, gender, subjectNoun, predicateNoun);
  }
  return joinSentence(proposition, 'masculine', subject.symbol, predicate.symbol);
}

/** Returns, once each, the forms and genders that `propositions` need and `vocabulary` lacks. */
export function listMissingWords(
  propositions: readonly Proposition[],
  vocabulary: Vocabulary,
): WordRequest[] {
  const requests = propositions.flatMap(({ type, subject, predicate }): WordRequest[] => [
    { symbol: subject.symbol, field: SENTENCE_PATTERNS[type].subjectForm },
    { symbol: subject.symbol, field: SENTENCE_PATTERNS[type].genderField },
    { symbol: predicate.symbol, field: SENTENCE_PATTERNS[type].predicateForm },
  ]);
  const requestsByKey = new Map(
    requests.map((request) => [request.symbol + request.field, request]),
  );
  return [...requestsByKey.values()].filter(({ symbol, field }) => !vocabulary[symbol]?.[field]);
}

/** Returns false for a proposition that was given in letters. */
export function hasOwnTerms(vocabulary: Vocabulary): boolean {
  return Object.keys(vocabulary).length > 0;
}
