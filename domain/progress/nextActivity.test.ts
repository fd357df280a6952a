import { findNextActivity } from './nextActivity';

const CHAPTERS = [
  { id: 'chapter-1', lessons: [{ id: 'cell', exerciseIds: ['cell-01'] }] },
  { id: 'chapter-2', lessons: [{ id: 'tissue', exerciseIds: ['tissue-01'] }] },
];
const CELL_LESSON = { activity: 'lesson', chapterId: 'chapter-1', lessonId: 'cell' };
const TISSUE_LESSON = { activity: 'lesson', chapterId: 'chapter-2', lessonId: 'tissue' };

function findAfter(position, finishedIds) {
  const ids = new Set(finishedIds);
  return findNextActivity(CHAPTERS, { coveredLessonIds: ids, attemptedExerciseIds: ids }, position);
}

it('starts at the first lesson', () => {
  expect(findAfter(undefined, [])).toMatchObject(CELL_LESSON);
});

it('stays on an uncovered lesson', () => {
  expect(findAfter(TISSUE_LESSON, [])).toMatchObject(TISSUE_LESSON);
});

it('moves from a covered lesson to its exercises', () => {
  expect(findAfter(TISSUE_LESSON, ['tissue'])).toMatchObject({
    activity: 'exercises',
    lessonId: 'tissue',
  });
});

it("stays on a chapter's unfinished exercises", () => {
  const position = { activity: 'exercises', chapterId: 'chapter-2', lessonId: null };

  expect(findAfter(position, [])).toEqual(position);
});

it('wraps around to skipped material', () => {
  expect(findAfter(TISSUE_LESSON, ['tissue', 'tissue-01'])).toMatchObject(CELL_LESSON);
});

it('returns undefined when everything is finished', () => {
  expect(findAfter(CELL_LESSON, ['cell', 'cell-01', 'tissue', 'tissue-01'])).toBeUndefined();
});
