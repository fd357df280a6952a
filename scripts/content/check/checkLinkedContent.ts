import { checkQuiz } from '../competition/checkQuiz';
import { type Failure, locateFailures } from '../failures';
import { checkMinimum } from '../rules/countRules';
import { checkLongestAnswerShare } from '../rules/exerciseSetRules';
import { checkPaper } from '../simulations/checkPaper';
import { listLinkedExerciseFiles } from '../source/exerciseFiles';
import { indexLessons } from '../source/lessonIndex';
import type { ContentGroup, ContentSource } from '../source/readContent';
import { checkWork } from '../works/checkWork';

/** The minimum numbers of works, papers and weekly quizzes. */
const MIN_FILE_COUNTS: Partial<Record<ContentGroup, number>> = {
  works: 21,
  simulations: 18,
  competition: 25,
};

function isLinkedGroup(group: ContentGroup): boolean {
  return group in MIN_FILE_COUNTS;
}

/** Adds to `groups` the subjects whose lessons `checkLinkedContent` needs. */
export function addLinkedSubjects(groups: readonly ContentGroup[]): readonly ContentGroup[] {
  return groups.some(isLinkedGroup) ? [...groups, 'romanian', 'mathematics'] : groups;
}

function checkGroupTotals(content: ContentSource, group: ContentGroup): Failure[] {
  const files = listLinkedExerciseFiles(content).filter(({ groupName }) => groupName === group);
  return locateFailures({ filePath: `content/${group}` }, [
    ...checkMinimum(`count of ${group}`, files.length, MIN_FILE_COUNTS[group] ?? 0),
    ...checkLongestAnswerShare(files.flatMap(({ items }) => items)),
  ]);
}

/** Checks the content whose exercises link to lessons: works, papers and the competition. */
export function checkLinkedContent(
  content: ContentSource,
  groups: readonly ContentGroup[],
): Failure[] {
  const lessonIndex = indexLessons(content.subjects);
  return [
    ...content.works.flatMap((work) => checkWork(work, lessonIndex)),
    ...content.papers.flatMap((paper) => checkPaper(paper, lessonIndex)),
    ...content.quizzes.flatMap((quiz) => checkQuiz(quiz, lessonIndex)),
    ...groups.filter(isLinkedGroup).flatMap((group) => checkGroupTotals(content, group)),
  ];
}
