import type { SubjectId } from '@/domain/subjects/subjectIds';

import { type Failure, locateFailures } from '../failures';
import { checkCard } from '../rules/cardRules';
import { checkTitle } from '../rules/characterRules';
import { checkMinimum } from '../rules/countRules';
import { checkExercise } from '../rules/exerciseRules';
import { checkFigure } from '../rules/figureRules';
import { checkLesson } from '../rules/lessonRules';
import { checkMarkdown } from '../rules/markdownRules';
import { checkVariantsCompatible, checkVariantsOfSubject } from '../rules/variantRules';
import type { ChapterSource, ListFile } from '../source/sourceTypes';

function checkHeader(chapter: ChapterSource, subjectId: SubjectId): Failure[] {
  const structuredItems = chapter.exercises.items.filter(({ type }) => type === 'structured');
  return locateFailures({ filePath: chapter.filePath, itemId: chapter.id }, [
    ...checkTitle(chapter.title),
    ...checkVariantsOfSubject(chapter.syllabusVariants, subjectId),
    ...checkMinimum('lesson count', chapter.lessons.length, 1),
    ...checkMinimum('structured item count', structuredItems.length, 1),
  ]);
}

function checkLessons(chapter: ChapterSource, subjectId: SubjectId): Failure[] {
  return chapter.lessons.flatMap((lesson) => {
    const requiredVariants = [...chapter.syllabusVariants, ...lesson.syllabusVariants];
    return locateFailures({ filePath: lesson.filePath, itemId: lesson.id }, [
      ...checkTitle(lesson.title),
      ...checkVariantsOfSubject(lesson.syllabusVariants, subjectId),
      ...checkVariantsCompatible(requiredVariants, subjectId),
      ...checkLesson(lesson, chapter),
    ]);
  });
}

function checkLessonReference(lessonId: string, chapter: ChapterSource): string[] {
  const isInChapter = chapter.lessons.some((lesson) => lesson.id === lessonId);
  return isInChapter ? [] : [`lessonId ${lessonId} is not a lesson of this chapter`];
}

function checkListFile<Item extends { id: string; lessonId: string }>(
  { filePath, items }: ListFile<Item>,
  checkItem: (item: Item) => string[],
  chapter: ChapterSource,
): Failure[] {
  return items.flatMap((item) =>
    locateFailures({ filePath, itemId: item.id }, [
      ...checkLessonReference(item.lessonId, chapter),
      ...checkItem(item),
    ]),
  );
}

export function checkChapter(chapter: ChapterSource, subjectId: SubjectId): Failure[] {
  return [
    ...checkHeader(chapter, subjectId),
    ...checkLessons(chapter, subjectId),
    ...locateFailures(chapter.summary, checkMarkdown(chapter.summary.body)),
    ...checkListFile(chapter.exercises, checkExercise, chapter),
    ...checkListFile(chapter.cards, checkCard, chapter),
    ...chapter.figures.flatMap((figure) => locateFailures(figure, checkFigure(figure.svg))),
  ];
}
