import type { LessonOutline, SubjectContent, SubjectOutline } from '@/domain/content/contentTypes';
import { countWords } from '@/domain/text/countWords';

import type { ChapterSource, LessonSource, SubjectSource } from '../source/sourceTypes';

/** Slower than leisure reading, because a lesson has definitions and worked examples. */
const STUDY_WORDS_PER_MINUTE = 130;

function indexById<Item extends { id: string }>(items: Item[]): Record<string, Item> {
  return Object.fromEntries(items.map((item) => [item.id, item]));
}

function getItemIds(items: { id: string; lessonId: string }[], lessonId: string): string[] {
  return items.filter((item) => item.lessonId === lessonId).map((item) => item.id);
}

function compileLessonOutline(lesson: LessonSource, chapter: ChapterSource): LessonOutline {
  return {
    id: lesson.id,
    title: lesson.title,
    syllabusVariants: [...new Set([...chapter.syllabusVariants, ...lesson.syllabusVariants])],
    readingMinutes: Math.ceil(countWords(lesson.body) / STUDY_WORDS_PER_MINUTE),
    exerciseIds: getItemIds(chapter.exercises.items, lesson.id),
    cardIds: getItemIds(chapter.cards.items, lesson.id),
  };
}

export function compileSubjectOutline({ id, isBundled, chapters }: SubjectSource): SubjectOutline {
  return {
    id,
    isBundled,
    chapters: chapters.map((chapter) => ({
      id: chapter.id,
      title: chapter.title,
      schoolYear: chapter.schoolYear,
      lessons: chapter.lessons.map((lesson) => compileLessonOutline(lesson, chapter)),
    })),
  };
}

export function compileSubjectContent({ chapters }: SubjectSource): SubjectContent {
  const lessons = chapters.flatMap((chapter) => chapter.lessons);
  const figures = chapters.flatMap((chapter) => chapter.figures);
  return {
    lessonsById: indexById(lessons.map(({ id, version, body }) => ({ id, version, body }))),
    summariesByChapterId: Object.fromEntries(chapters.map(({ id, summary }) => [id, summary.body])),
    exercisesById: indexById(chapters.flatMap((chapter) => chapter.exercises.items)),
    cardsById: indexById(chapters.flatMap((chapter) => chapter.cards.items)),
    figuresByPath: Object.fromEntries(figures.map(({ markdownPath, svg }) => [markdownPath, svg])),
  };
}
