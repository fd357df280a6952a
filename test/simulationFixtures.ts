import { EMPTY_ANSWER } from '@/domain/simulations/answers';
import type { Assessment, ItemAnswer } from '@/domain/simulations/attemptSchemas';
import { acceptSubmission, createAttempt } from '@/domain/simulations/attemptTransitions';
import { gradeAttempt } from '@/domain/simulations/gradeAttempt';
import type { Paper, PaperItem } from '@/domain/simulations/paper';

export const ATTEMPT_ID = '00000000-0000-4000-8000-000000000001';
export const PAPER_DURATION_MS = 180 * 60_000;

function buildItem(fields: Pick<PaperItem, 'id' | 'label' | 'prompt'> & Partial<PaperItem>) {
  const item: PaperItem = {
    type: 'structured',
    lessonId: 'lesson',
    chapterId: 'algebra',
    difficulty: 2,
    points: 5,
    rubric: [
      { requirement: 'Primul pas', maxPoints: 2 },
      { requirement: 'Al doilea pas', maxPoints: 3 },
    ],
    modelAnswer: 'Rezolvarea model.',
    explanation: 'Ideea metodei.',
    ...fields,
  };
  return item;
}

export const EQUATION_ITEM = buildItem({
  id: 'equation',
  label: 'I.1',
  prompt: 'Rezolvați ecuația.',
  finalAnswer: { kind: 'number', value: '4' },
});

export const MATRIX_ITEM = buildItem({
  id: 'matrix',
  label: 'II.1.a',
  prompt: 'Calculați matricea.',
  finalAnswer: { kind: 'matrix', value: '[[1,2],[3,4]]' },
});

export const PROOF_ITEM = buildItem({
  id: 'proof',
  label: 'III.1.a',
  chapterId: 'calculus',
  prompt: 'Arătați că funcția este crescătoare.',
});

export const ESSAY_ITEM = buildItem({
  id: 'essay',
  label: 'I.B',
  prompt: 'Redactați un text argumentativ.',
  points: 10,
  rubric: [
    {
      requirement: 'Conținut',
      maxPoints: 6,
      levels: [
        { points: 6, description: 'Complet' },
        { points: 3, description: 'Parțial' },
      ],
    },
    { requirement: 'Redactare', maxPoints: 4, minWordCount: 50 },
  ],
});

export const MATH_PAPER: Paper = {
  id: 'm1-01',
  track: 'm1',
  paperNumber: 1,
  durationMinutes: 180,
  sections: [EQUATION_ITEM, MATRIX_ITEM, PROOF_ITEM].map((item) => ({
    groups: [{ items: [item] }],
  })),
};

export const ROMANIAN_PAPER: Paper = {
  ...MATH_PAPER,
  id: 'ro-01',
  track: 'ro',
  sections: [{ groups: [{ passage: 'Era o dimineață de toamnă.', items: [ESSAY_ITEM] }] }],
};

export function buildAnswer(item: PaperItem, fields: Partial<ItemAnswer>): ItemAnswer {
  return { ...EMPTY_ANSWER, itemId: item.id, updatedAt: 1, ...fields };
}

export function buildAssessment(
  item: PaperItem,
  requirementPoints: Assessment['requirementPoints'],
  fields: Partial<Assessment> = {},
): Assessment & { itemId: string } {
  return { itemId: item.id, source: 'self', requirementPoints, assessedAt: 1, ...fields };
}

export function gradeAnswers(paper: Paper, answers: ItemAnswer[]) {
  const started = createAttempt(ATTEMPT_ID, paper, 0);
  const submitted = acceptSubmission(started, paper.sections, { answers, submittedAt: 1 });
  return gradeAttempt(submitted, paper.sections);
}
