import type { PropositionType } from './proposition';
import type { NounForm, TermWords } from './sentence';

/** A missing type is an ambiguous sentence, as in `Toți S nu sunt P`. */
type Meaning = { plainCopulaType?: PropositionType; negatedCopulaType?: PropositionType };

type Quantifier = Meaning & {
  /** In lower case, without diacritics. */
  phrase: string;
  subjectForm: NounForm;
  /** What the phrase proves about its subject. `Unele` fits feminine and neuter nouns alike. */
  subjectGenders: TermWords;
};

const ALL: Meaning = { plainCopulaType: 'A' };
const NONE: Meaning = { negatedCopulaType: 'E' };
const SOME: Meaning = { plainCopulaType: 'I', negatedCopulaType: 'O' };
const NOT_ALL: Meaning = { plainCopulaType: 'O' };

const MASCULINE: TermWords = { singularGender: 'masculine', pluralGender: 'masculine' };
const FEMININE: TermWords = { singularGender: 'feminine', pluralGender: 'feminine' };
const MASCULINE_OR_NEUTER: TermWords = { singularGender: 'masculine' };
const FEMININE_OR_NEUTER: TermWords = { pluralGender: 'feminine' };

function defineQuantifiers(
  phrases: string[],
  meaning: Meaning,
  subjectForm: NounForm,
  subjectGenders: TermWords,
): Quantifier[] {
  return phrases.map((phrase) => ({ ...meaning, phrase, subjectForm, subjectGenders }));
}

export const QUANTIFIERS: readonly Quantifier[] = [
  ...defineQuantifiers(['toti'], ALL, 'definitePlural', MASCULINE),
  ...defineQuantifiers(['toate'], ALL, 'definitePlural', FEMININE_OR_NEUTER),
  ...defineQuantifiers(['orice', 'oricare', 'fiecare'], ALL, 'singular', {}),
  ...defineQuantifiers(['niciun', 'nici un', 'nici-un'], NONE, 'singular', MASCULINE_OR_NEUTER),
  ...defineQuantifiers(['nicio', 'nici o', 'nici-o'], NONE, 'singular', FEMININE),
  ...defineQuantifiers(['unii', 'cativa', 'multi', 'anumiti'], SOME, 'plural', MASCULINE),
  ...defineQuantifiers(['unele', 'cateva', 'multe', 'anumite'], SOME, 'plural', FEMININE_OR_NEUTER),
  ...defineQuantifiers(['cel putin un'], SOME, 'singular', MASCULINE_OR_NEUTER),
  ...defineQuantifiers(['cel putin o'], SOME, 'singular', FEMININE),
  ...defineQuantifiers(['nu toti'], NOT_ALL, 'definitePlural', MASCULINE),
  ...defineQuantifiers(['nu toate'], NOT_ALL, 'definitePlural', FEMININE_OR_NEUTER),
];
