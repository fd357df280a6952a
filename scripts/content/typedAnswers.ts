import type { MathAnswer, TextAnswer } from '@/domain/exercises/answerKeySchemas';
import { checkMathAnswer } from '@/domain/exercises/checkMathAnswer';
import { checkTextAnswer } from '@/domain/exercises/checkTextAnswer';
import type { Exercise } from '@/domain/exercises/exerciseSchema';

export type TypedAnswer = MathAnswer | TextAnswer;

/** Returns the keys of the fields in which the student types, in display order. */
export function getTypedAnswers(exercise: Exercise): TypedAnswer[] {
  if (exercise.type === 'fillInBlank') return exercise.blanks;
  return exercise.type === 'structured' && exercise.finalAnswer ? [exercise.finalAnswer] : [];
}

export function isInputAccepted(input: string, answer: TypedAnswer): boolean {
  const result =
    answer.kind === 'text' ? checkTextAnswer(input, answer) : checkMathAnswer(input, answer);
  return result.status === 'correct';
}
