import {
  ATTEMPT_ID,
  buildAnswer,
  buildAssessment,
  EQUATION_ITEM,
  ESSAY_ITEM,
  gradeAnswers,
  MATH_PAPER,
  PAPER_DURATION_MS,
  PROOF_ITEM,
  ROMANIAN_PAPER,
} from '@/test/simulationFixtures';

import { acceptSubmission, applyAssessment, createAttempt } from './attemptTransitions';

const { sections } = MATH_PAPER;
const PROOF_ANSWER = buildAnswer(PROOF_ITEM, { text: 'Derivata este pozitivă.', updatedAt: 10 });

describe('acceptSubmission', () => {
  it.each([
    ['an older answer', { ...PROOF_ANSWER, text: 'Ciornă', updatedAt: 9 }],
    ['a newer answer with the same content', { ...PROOF_ANSWER, updatedAt: 11 }],
    ['an answer to an unknown item', { ...PROOF_ANSWER, itemId: 'unknown' }],
  ])('ignores %s after grading', (_description, answer) => {
    const graded = gradeAnswers(MATH_PAPER, [PROOF_ANSWER]);

    expect(acceptSubmission(graded, sections, { answers: [answer], submittedAt: 2 })).toBe(graded);
  });

  it('records a late submission at the deadline', () => {
    const started = createAttempt(ATTEMPT_ID, MATH_PAPER, 0);
    const submission = { answers: [], submittedAt: 2 * PAPER_DURATION_MS };

    const { attempt } = acceptSubmission(started, sections, submission);

    expect(attempt).toMatchObject({ state: 'submitted', submittedAt: PAPER_DURATION_MS });
  });
});

describe('applyAssessment', () => {
  it.each([
    ['clamps points to the range of each requirement', { text: 'Pași' }, [99, -4], 12],
    ['withdraws one step of a correct answer', { finalAnswer: '4' }, [0, null], 13],
    ['denies the full score to a wrong result', { finalAnswer: '5', text: 'Pași' }, [2, 3], 14],
    ['keeps a blank item at 0', { text: ' ' }, [2, 3], 10],
  ])('%s', (_title, fields, points, scaleScore) => {
    const graded = gradeAnswers(MATH_PAPER, [buildAnswer(EQUATION_ITEM, fields)]);

    const { attempt } = applyAssessment(graded, sections, buildAssessment(EQUATION_ITEM, points));

    expect(attempt).toMatchObject({ scaleScore, openPoints: 0 });
  });

  it.each([
    ['rounds down to a level of the scale', { isOnPaper: true }, [5, 0], 13],
    ['uses the length declared for an answer on paper', { isOnPaper: true }, [6, 4], 20],
    ['ignores a length declared for a typed answer', { text: 'Prea scurt.' }, [6, 4], 16],
  ])('%s', (_title, fields, points, scaleScore) => {
    const graded = gradeAnswers(ROMANIAN_PAPER, [buildAnswer(ESSAY_ITEM, fields)]);
    const assessment = buildAssessment(ESSAY_ITEM, points, { wordCount: 60 });

    const { attempt } = applyAssessment(graded, ROMANIAN_PAPER.sections, assessment);

    expect(attempt.scaleScore).toBe(scaleScore);
  });

  it.each([
    ['replaces a self-assessment with a later one', 'self', 'self', 6, 11],
    ['keeps a self-assessment against an earlier one', 'self', 'self', 4, 15],
    ['replaces a self-assessment with a correction', 'self', 'correction', 4, 11],
    ['keeps a correction against a self-assessment', 'correction', 'self', 6, 15],
  ] as const)('%s', (_title, storedSource, source, assessedAt, scaleScore) => {
    const stored = buildAssessment(PROOF_ITEM, [2, 3], { source: storedSource, assessedAt: 5 });
    const assessed = applyAssessment(gradeAnswers(MATH_PAPER, [PROOF_ANSWER]), sections, stored);
    const incoming = buildAssessment(PROOF_ITEM, [1, 0], { source, assessedAt });

    expect(applyAssessment(assessed, sections, incoming).attempt.scaleScore).toBe(scaleScore);
  });
});
