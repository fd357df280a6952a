import { checkLinkedExercises, COMMON_ROMANIAN_SYLLABUS } from '../check/checkLinkedExercises';
import { type Failure, locateFailures } from '../failures';
import { checkEquals } from '../rules/countRules';
import type { LessonIndex } from '../source/lessonIndex';
import type { QuizSource } from './readCompetitionBank';

const QUIZ_QUESTION_COUNT = 10;

export function checkQuiz(quiz: QuizSource, lessonIndex: LessonIndex): Failure[] {
  return [
    ...locateFailures(quiz, checkEquals('question count', quiz.items.length, QUIZ_QUESTION_COUNT)),
    ...checkLinkedExercises(quiz, COMMON_ROMANIAN_SYLLABUS, lessonIndex),
  ];
}
