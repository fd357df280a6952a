import { type Failure, locateFailures } from '../failures';
import { checkMinimum } from '../rules/countRules';
import { checkExerciseSet } from '../rules/exerciseSetRules';
import { checkFigureReferences } from '../rules/figureReferenceRules';
import type { MinimumsBySubject } from '../rules/subjectMinimums';
import { checkUniqueValues } from '../rules/uniquenessRules';
import type { SubjectSource } from '../source/sourceTypes';
import { listCardFronts, listFigureNames, listMarkdownTexts } from './chapterValues';
import { checkChapter } from './checkChapter';
import { countContent } from './countContent';

function checkSubjectSize(
  { id, chapters }: SubjectSource,
  minimumsBySubject: MinimumsBySubject,
): string[] {
  const minimums = minimumsBySubject[id];
  if (minimums === undefined) return [];
  const counts = countContent(chapters);
  return [
    ...checkMinimum('chapter count', counts.chapters, minimums.chapterCount),
    ...checkMinimum('lesson count', counts.lessons, minimums.lessonCount),
    ...checkMinimum('figure count', counts.figures, minimums.figureCount),
  ];
}

/** Runs every rule that needs nothing but `subject`. */
export function checkSubject(
  subject: SubjectSource,
  minimumsBySubject: MinimumsBySubject,
): Failure[] {
  const { id, filePath, chapters } = subject;
  const exercises = chapters.flatMap((chapter) => chapter.exercises.items);
  const figures = chapters.flatMap((chapter) => chapter.figures);
  return [
    ...chapters.flatMap((chapter) => checkChapter(chapter, id)),
    ...checkUniqueValues('card front', chapters.flatMap(listCardFronts)),
    ...checkUniqueValues('figure name', chapters.flatMap(listFigureNames)),
    ...checkFigureReferences(chapters.flatMap(listMarkdownTexts), figures),
    ...locateFailures({ filePath, itemId: id }, [
      ...checkSubjectSize(subject, minimumsBySubject),
      ...(chapters.length > 0 ? checkExerciseSet(exercises) : []),
    ]),
  ];
}
