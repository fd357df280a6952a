import { SUBJECT_IDS } from '@/domain/subjects/subjectIds';

import {
  findChapter,
  findLesson,
  findLessonOfCard,
  findLessonOfExercise,
  getSubjectOutline,
} from './contentIndex';

const subject = getSubjectOutline('biology');
const chapter = subject.chapters[0];
const lesson = chapter.lessons.at(-1);

describe('contentIndex', () => {
  it('has an outline for every subject', () => {
    expect(SUBJECT_IDS.map((subjectId) => getSubjectOutline(subjectId).id)).toEqual(SUBJECT_IDS);
  });

  it('finds a chapter with its subject', () => {
    expect(findChapter(chapter.id)).toEqual({ subject, chapter });
  });

  it.each([
    ['its id', findLesson, lesson.id],
    ['an exercise id', findLessonOfExercise, lesson.exerciseIds.at(-1)],
    ['a card id', findLessonOfCard, lesson.cardIds.at(-1)],
  ])('finds a lesson by %s', (_name, findLocation, id) => {
    expect(findLocation(id)).toEqual({ subject, chapter, lesson });
  });

  it('returns undefined for an unknown id', () => {
    expect(findLesson('constructor')).toBeUndefined();
  });
});
