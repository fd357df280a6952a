import {
  buildChapter,
  buildExercises,
  buildSubject,
  buildTrueFalse,
} from '@/test/contentSourceBuilders';

import { checkUniqueness } from './checkUniqueness';

const PAPER = { id: 'm1-01', filePath: 'm1-01.yaml', sections: [] };

function listMessages(overrides) {
  const content = { subjects: [buildSubject()], works: [], papers: [], quizzes: [], ...overrides };
  return checkUniqueness(content).map(({ message }) => message);
}

function addChapterExercise(overrides) {
  const exercises = [...buildExercises(), buildTrueFalse(overrides)];
  return { subjects: [buildSubject({ chapters: [buildChapter({ exercises })] })] };
}

function addQuizExercise(overrides) {
  return { quizzes: [{ filePath: 'quiz.yaml', items: [buildTrueFalse(overrides)] }] };
}

it('accepts distinct ids and prompts', () => {
  expect(listMessages({ papers: [PAPER] })).toEqual([]);
});

it.each([
  ["an exercise with a lesson's id", addChapterExercise({ id: 'cell' }), 'id'],
  ['a prompt that differs in spacing', addChapterExercise({ prompt: 'Întrebarea  1' }), 'prompt'],
  ["a quiz question with a lesson's id", addQuizExercise({ id: 'cell' }), 'id'],
  ["a chapter's prompt in a quiz", addQuizExercise({ prompt: 'Întrebarea 1' }), 'prompt'],
  ['two papers with one id', { papers: [PAPER, PAPER] }, 'id'],
])('rejects %s', (_description, overrides, expectedField) => {
  expect(listMessages(overrides)).toEqual([expect.stringContaining(`duplicate ${expectedField}`)]);
});

it('names the first use of an id that two subjects share', () => {
  expect(listMessages({ subjects: [buildSubject(), buildSubject({ id: 'chemistry' })] })).toContain(
    'duplicate id, first used in chapter.yaml [chapter-cell]',
  );
});
