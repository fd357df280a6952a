import { countWords } from '@/domain/text/countWords';

import { checkLinkedExercises, COMMON_ROMANIAN_SYLLABUS } from '../check/checkLinkedExercises';
import { type Failure, locateFailures } from '../failures';
import { checkEquals, checkMaximum, checkMinimum } from '../rules/countRules';
import { checkMarkdown } from '../rules/markdownRules';
import type { LessonIndex } from '../source/lessonIndex';
import type { WorkSource } from './readWorks';

const MIN_MULTIPLE_CHOICE_COUNT = 10;
const MIN_ESSAY_WORD_COUNT = 401;

/** Four to six minutes at 140 words a minute. */
const MIN_SCRIPT_WORD_COUNT = 560;
const MAX_SCRIPT_WORD_COUNT = 840;

function checkLinks({ isPublicDomain, fullTextLinks }: WorkSource['header']): string[] {
  return isPublicDomain
    ? []
    : checkEquals('link count of a protected work', fullTextLinks.length, 0);
}

function checkScript(script: string): string[] {
  return [
    ...checkMarkdown(script),
    ...checkMinimum('word count', countWords(script), MIN_SCRIPT_WORD_COUNT),
    ...checkMaximum('word count', countWords(script), MAX_SCRIPT_WORD_COUNT),
  ];
}

function checkExerciseCounts({ items }: WorkSource['exercises']): string[] {
  const multipleChoiceItems = items.filter(({ type }) => type === 'multipleChoice');
  const essays = items.filter((exercise) => exercise.type === 'structured');
  return [
    ...checkMinimum('multipleChoice count', multipleChoiceItems.length, MIN_MULTIPLE_CHOICE_COUNT),
    ...checkEquals('structured item count', essays.length, 1),
    ...essays.flatMap(({ modelAnswer }) =>
      checkMinimum('model essay word count', countWords(modelAnswer), MIN_ESSAY_WORD_COUNT),
    ),
  ];
}

export function checkWork(work: WorkSource, lessonIndex: LessonIndex): Failure[] {
  return [
    ...locateFailures(work, checkLinks(work.header)),
    ...locateFailures(work.studyText, checkMarkdown(work.studyText.body)),
    ...locateFailures(work.essayPlan, checkMarkdown(work.essayPlan.body)),
    ...locateFailures(work.commentaryScript, checkScript(work.commentaryScript.body)),
    ...locateFailures(work.exercises, checkExerciseCounts(work.exercises)),
    ...checkLinkedExercises(work.exercises, COMMON_ROMANIAN_SYLLABUS, lessonIndex),
  ];
}
