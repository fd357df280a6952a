import { checkQuiz } from '../competition/checkQuiz';
import { type Failure, locateFailures } from '../failures';
import { checkMinimum } from '../rules/countRules';
import { checkLongestAnswerShare } from '../rules/exerciseSetRules';
import { checkUniqueValues } from '../rules/uniquenessRules';
import { checkPaper } from '../simulations/checkPaper';
import { listExerciseFiles, listLinkedExerciseFiles } from '../source/exerciseFiles';
import type { LessonIndex } from '../source/lessonIndex';
import type { ContentGroup, ContentSource } from '../source/readContent';
import { checkWork } from '../works/checkWork';

/** The minimum numbers of works, papers and weekly quizzes. */
const MIN_FILE_COUNTS: Partial<Record<ContentGroup, number>> = {
  works: 21,
  simulations: 18,
  competition: 25,
};

export function isLinkedGroup(group: ContentGroup): boolean {
  return group in MIN_FILE_COUNTS;
}

function checkGroupTotals(content: ContentSource, group: ContentGroup): Failure[] {
  const files = listLinkedExerciseFiles(content).filter(({ groupName }) => groupName === group);
  return locateFailures({ filePath: `content/${group}` }, [
    ...checkMinimum(`count of ${group}`, files.length, MIN_FILE_COUNTS[group] ?? 0),
    ...checkLongestAnswerShare(files.flatMap(({ items }) => items)),
  ]);
}

/** Duplicates between two chapters are left to `checkSubjects`. */
function checkUniqueField(content: ContentSource, field: 'id' | 'prompt'): Failure[] {
  const values = listExerciseFiles(content).flatMap(({ filePath, items }) =>
    items.map((item) => ({ filePath, itemId: item.id, value: item[field] })),
  );
  const linkedPaths = listLinkedExerciseFiles(content).map(({ filePath }) => filePath);
  return checkUniqueValues(field, values).filter(({ filePath }) => linkedPaths.includes(filePath));
}

/** Checks the content whose exercises link to lessons: works, papers and the competition. */
export function checkLinkedContent(
  content: ContentSource,
  groups: readonly ContentGroup[],
  lessonIndex: LessonIndex,
): Failure[] {
  return [
    ...content.works.flatMap((work) => checkWork(work, lessonIndex)),
    ...content.papers.flatMap((paper) => checkPaper(paper, lessonIndex)),
    ...content.quizzes.flatMap((quiz) => checkQuiz(quiz, lessonIndex)),
    ...groups.flatMap((group) => checkGroupTotals(content, group)),
    ...checkUniqueField(content, 'id'),
    ...checkUniqueField(content, 'prompt'),
  ];
}
