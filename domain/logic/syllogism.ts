import {
  createProposition,
  type Proposition,
  PROPOSITION_TYPES,
  type PropositionType,
} from './proposition';

export const FIGURES = [1, 2, 3, 4] as const;
export const SYLLOGISM_LINES = ['major', 'minor', 'conclusion'] as const;

/** The types of the major premise, the minor premise and the conclusion. */
export type Mood = `${PropositionType}${PropositionType}${PropositionType}`;

export type SyllogismForm = { figure: (typeof FIGURES)[number]; mood: Mood };

export type SyllogismLine = (typeof SYLLOGISM_LINES)[number];

export type Syllogism = Record<SyllogismLine, Proposition>;

/** The vowels of a traditional name spell its mood. */
const MOOD_NAMES_BY_FIGURE = {
  1: ['Barbara', 'Barbari', 'Celarent', 'Celaront', 'Darii', 'Ferio'],
  2: ['Baroco', 'Camestres', 'Camestrop', 'Cesare', 'Cesaro', 'Festino'],
  3: ['Bocardo', 'Darapti', 'Datisi', 'Disamis', 'Felapton', 'Ferison'],
  4: ['Bramantip', 'Camenes', 'Camenop', 'Dimaris', 'Fesapo', 'Fresison'],
};

export function buildSyllogism({ figure, mood }: SyllogismForm): Syllogism {
  const [majorType, minorType, conclusionType] = [...mood.toUpperCase()].map((letter) =>
    PROPOSITION_TYPES.find((type) => type === letter),
  );
  if (!majorType || !minorType || !conclusionType || !FIGURES.includes(figure)) {
    throw new RangeError(
      `Expected a mood of three letters from AEIO and a figure from 1 to 4, received ${mood}-${figure}`,
    );
  }
  const isMiddleSubjectOfMajor = figure === 1 || figure === 3;
  const isMiddleSubjectOfMinor = figure === 3 || figure === 4;

  return {
    major: isMiddleSubjectOfMajor
      ? createProposition('M', majorType, 'P')
      : createProposition('P', majorType, 'M'),
    minor: isMiddleSubjectOfMinor
      ? createProposition('M', minorType, 'S')
      : createProposition('S', minorType, 'M'),
    conclusion: createProposition('S', conclusionType, 'P'),
  };
}

export function replaceLineType(
  form: SyllogismForm,
  line: SyllogismLine,
  type: PropositionType,
): SyllogismForm {
  const { major, minor, conclusion } = buildSyllogism(form);
  const types = { major: major.type, minor: minor.type, conclusion: conclusion.type, [line]: type };
  return { ...form, mood: `${types.major}${types.minor}${types.conclusion}` };
}

/** Returns all 256 forms. */
export function listSyllogismForms(): SyllogismForm[] {
  const moods = PROPOSITION_TYPES.flatMap((major) =>
    PROPOSITION_TYPES.flatMap((minor) =>
      PROPOSITION_TYPES.map((conclusion): Mood => `${major}${minor}${conclusion}`),
    ),
  );
  return FIGURES.flatMap((figure) => moods.map((mood) => ({ figure, mood })));
}

/** Returns the textbook notation, such as `eio-2`. */
export function formatSyllogismForm({ figure, mood }: SyllogismForm): string {
  return `${mood.toLowerCase()}-${figure}`;
}

export function findMoodName({ figure, mood }: SyllogismForm): string | undefined {
  return MOOD_NAMES_BY_FIGURE[figure].find(
    (name) => name.replace(/[^aeio]/g, '') === mood.toLowerCase(),
  );
}
