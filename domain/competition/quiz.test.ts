import { buildQuizExercise } from '@/test/competitionFixtures';

import { createQuestion, filterValidAnswers } from './quiz';

const EXERCISE = buildQuizExercise('q1');
const QUESTION = createQuestion(EXERCISE);

it.each(QUESTION.options)('creates the same question when the key is %s', (answer) => {
  const distractors = QUESTION.options
    .filter((text) => text !== answer)
    .map((text) => ({ text, feedback: 'Nu.' }));

  expect(createQuestion({ ...EXERCISE, answer, distractors })).toEqual(QUESTION);
});

it('drops an answer whose option is no longer in the question', () => {
  expect(filterValidAnswers([QUESTION], { q1: 'Bacovia' })).toEqual({});
});
