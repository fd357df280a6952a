import { isAnswerLongest } from '../rules/exerciseSetRules';
import type { ChapterSource } from '../source/sourceTypes';

type ContentCounts = Record<
  'chapters' | 'lessons' | 'exercises' | 'multipleChoice' | 'longestAnswers' | 'cards' | 'figures',
  number
>;

export function countContent(chapters: readonly ChapterSource[]): ContentCounts {
  const exercises = chapters.flatMap((chapter) => chapter.exercises.items);
  const multipleChoiceItems = exercises.filter((exercise) => exercise.type === 'multipleChoice');
  return {
    chapters: chapters.length,
    lessons: chapters.flatMap((chapter) => chapter.lessons).length,
    exercises: exercises.length,
    multipleChoice: multipleChoiceItems.length,
    longestAnswers: multipleChoiceItems.filter(isAnswerLongest).length,
    cards: chapters.flatMap((chapter) => chapter.cards.items).length,
    figures: chapters.flatMap((chapter) => chapter.figures).length,
  };
}
