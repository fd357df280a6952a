import {
  buildAnswer,
  EQUATION_ITEM,
  ESSAY_ITEM,
  gradeAnswers,
  MATH_PAPER,
  PROOF_ITEM,
  ROMANIAN_PAPER,
} from '@/test/simulationFixtures';

it.each([
  ['a correct final answer', { finalAnswer: 'x = 4' }, 15, 0],
  ['a wrong final answer', { finalAnswer: '5' }, 10, 0],
  ['a wrong final answer with working', { finalAnswer: '5', text: '2x = 8' }, 10, 4],
  ['an unparseable final answer', { finalAnswer: 'cred că patru' }, 10, 5],
  ['working without a final answer', { text: '2x = 8' }, 10, 5],
  ['an answer on paper', { isOnPaper: true }, 10, 5],
  ['whitespace', { finalAnswer: ' ', text: '\u00A0\r\n' }, 10, 0],
])('scores %s', (_description, fields, scaleScore, openPoints) => {
  const { attempt } = gradeAnswers(MATH_PAPER, [buildAnswer(EQUATION_ITEM, fields)]);

  expect(attempt).toMatchObject({ state: 'graded', scaleScore, openPoints });
});

it('awards nothing to a proof that repeats the model answer until it is assessed', () => {
  const answer = buildAnswer(PROOF_ITEM, { text: PROOF_ITEM.modelAnswer });

  const { attempt } = gradeAnswers(MATH_PAPER, [answer]);

  expect(attempt).toMatchObject({ scaleScore: 10, openPoints: 5 });
});

it.each([
  ['49 typed words', { text: 'cuvânt '.repeat(49) }, 6],
  ['50 typed words', { text: 'cuvânt '.repeat(50) }, 10],
  ['49 words on paper', { isOnPaper: true, paperWordCount: 49 }, 6],
  ['an undeclared length on paper', { isOnPaper: true }, 10],
])('leaves open the points that %s can earn', (_description, fields, openPoints) => {
  const { attempt } = gradeAnswers(ROMANIAN_PAPER, [buildAnswer(ESSAY_ITEM, fields)]);

  expect(attempt.openPoints).toBe(openPoints);
});

it('orders the chapters by lost points', () => {
  const { attempt } = gradeAnswers(MATH_PAPER, [
    buildAnswer(EQUATION_ITEM, { finalAnswer: '4' }),
    buildAnswer(PROOF_ITEM, { isOnPaper: true }),
  ]);

  expect(attempt.chapterScores).toEqual([
    { chapterId: 'algebra', awardedPoints: 5, openPoints: 0, maxPoints: 10 },
    { chapterId: 'calculus', awardedPoints: 0, openPoints: 5, maxPoints: 5 },
  ]);
});
