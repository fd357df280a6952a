import type { ChapterSource, LessonSource } from '../source/sourceTypes';
import { checkMaximum, checkMinimum } from './countRules';
import { countMarkdownWords, getMarkdownNodes } from './markdownNodes';
import { checkMarkdown } from './markdownRules';

const MIN_WORD_COUNT = 500;
const MAX_WORD_COUNT = 900;
const MIN_MULTIPLE_CHOICE_COUNT = 9;
const MIN_OTHER_EXERCISE_COUNT = 3;
const MIN_CARD_COUNT = 9;

function checkLength(body: string): string[] {
  const wordCount = countMarkdownWords(body);
  return [
    ...checkMinimum('word count', wordCount, MIN_WORD_COUNT),
    ...checkMaximum('word count', wordCount, MAX_WORD_COUNT),
  ];
}

function checkWarningCallout(body: string): string[] {
  const hasWarning = getMarkdownNodes(body).some(
    (node) => node.type === 'callout' && node.kind === 'WARNING',
  );
  return hasWarning ? [] : ['lesson has no WARNING callout'];
}

function checkItemCounts(lessonId: string, chapter: ChapterSource): string[] {
  const exercises = chapter.exercises.items.filter((exercise) => exercise.lessonId === lessonId);
  const multipleChoiceCount = exercises.filter(({ type }) => type === 'multipleChoice').length;
  const otherCount = exercises.length - multipleChoiceCount;
  const cardCount = chapter.cards.items.filter((card) => card.lessonId === lessonId).length;
  return [
    ...checkMinimum('multipleChoice count', multipleChoiceCount, MIN_MULTIPLE_CHOICE_COUNT),
    ...checkMinimum('count of other exercises', otherCount, MIN_OTHER_EXERCISE_COUNT),
    ...checkMinimum('card count', cardCount, MIN_CARD_COUNT),
  ];
}

export function checkLesson({ id, body }: LessonSource, chapter: ChapterSource): string[] {
  return [
    ...checkMarkdown(body),
    ...checkLength(body),
    ...checkWarningCallout(body),
    ...checkItemCounts(id, chapter),
  ];
}
