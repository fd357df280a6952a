import type {
  FillInBlankExercise,
  MatchingExercise,
  MultipleChoiceExercise,
  StructuredExercise,
  TrueFalseExercise,
} from '@/domain/exercises/exerciseSchema';

const COMMON_FIELDS = {
  id: 'sample-01',
  lessonId: 'sample',
  difficulty: 1,
  points: 4,
  prompt: 'Enunțul',
  explanation: 'Explicația',
} as const;

export const MULTIPLE_CHOICE: MultipleChoiceExercise = {
  ...COMMON_FIELDS,
  type: 'multipleChoice',
  answer: 'ribozom',
  distractors: [
    { text: 'lizozom', feedback: 'Lizozomul digeră.' },
    { text: 'nucleu', feedback: 'Nucleul coordonează.' },
    { text: 'vacuolă', feedback: 'Vacuola depozitează.' },
  ],
};

export const TRUE_FALSE: TrueFalseExercise = { ...COMMON_FIELDS, type: 'trueFalse', answer: false };

export const FILL_IN_BLANK: FillInBlankExercise = {
  ...COMMON_FIELDS,
  type: 'fillInBlank',
  blanks: [
    { kind: 'text', value: 'rație' },
    { kind: 'number', value: '1/2' },
  ],
};

export const MATCHING: MatchingExercise = {
  ...COMMON_FIELDS,
  type: 'matching',
  pairs: [
    { left: 'ribozom', right: 'sinteză' },
    { left: 'lizozom', right: 'digestie' },
    { left: 'mitocondrie', right: 'respirație' },
  ],
};

export const STRUCTURED: StructuredExercise = {
  ...COMMON_FIELDS,
  type: 'structured',
  finalAnswer: { kind: 'number', value: '7' },
  modelAnswer: 'Rezolvarea model',
  rubric: [
    {
      requirement: 'Prezintă metoda.',
      maxPoints: 3,
      levels: [
        { points: 3, description: 'complet' },
        { points: 1, description: 'schematic' },
      ],
    },
    { requirement: 'Respectă lungimea.', maxPoints: 1, minWordCount: 3, maxWordCount: 5 },
  ],
};
