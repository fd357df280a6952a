import type { MathInputReason } from '../math/mathTypes';
import { MAX_ANSWER_LENGTH } from '../records/draftSchema';
import type { MathAnswer, TextAnswer } from './answerKeySchemas';
import { checkMathAnswer } from './checkMathAnswer';
import { checkTextAnswer } from './checkTextAnswer';
import type {
  Exercise,
  FillInBlankExercise,
  MatchingExercise,
  MultipleChoiceExercise,
  StructuredExercise,
  TrueFalseExercise,
} from './exerciseSchema';
import { PASSING_RATIO, scoreRubric } from './selfAssessment';
import { countDraftWords, type StructuredDraft } from './structuredDraft';

export type ExerciseResult = { isCorrect: boolean; awardedPoints: number; answerText: string };

export type InputCheck = {
  status: 'correct' | 'incorrect' | 'unparseable';
  reason?: MathInputReason;
};

function joinAnswerParts(parts: readonly string[]): string {
  return parts.join('\n').trimEnd().slice(0, MAX_ANSWER_LENGTH);
}

function createResult(exercise: Exercise, isCorrect: boolean, answerText: string): ExerciseResult {
  return { isCorrect, awardedPoints: isCorrect ? exercise.points : 0, answerText };
}

function checkTypedAnswer(input: string, answer: TextAnswer | MathAnswer): InputCheck {
  return answer.kind === 'text' ? checkTextAnswer(input, answer) : checkMathAnswer(input, answer);
}

export function gradeChoice(
  exercise: MultipleChoiceExercise | TrueFalseExercise,
  choice: string | boolean,
): ExerciseResult {
  return createResult(exercise, choice === exercise.answer, String(choice));
}

/** Returns one check per blank. There is no `result` while any input is unparseable. */
export function gradeBlanks(
  exercise: FillInBlankExercise,
  inputs: readonly string[],
): { checks: InputCheck[]; result?: ExerciseResult } {
  const checks = exercise.blanks.map((blank, index) =>
    checkTypedAnswer(inputs[index] ?? '', blank),
  );
  if (checks.some(({ status }) => status === 'unparseable')) return { checks };
  const isCorrect = checks.every(({ status }) => status === 'correct');
  return { checks, result: createResult(exercise, isCorrect, joinAnswerParts(inputs)) };
}

/** The result of asking for the key instead of answering. */
export function gradeUnanswered(exercise: Exercise): ExerciseResult {
  return createResult(exercise, false, '');
}

/** `rightTexts` holds the right side that the student chose for each pair. */
export function gradeMatching(
  exercise: MatchingExercise,
  rightTexts: readonly string[],
): ExerciseResult {
  const isCorrect = exercise.pairs.every(({ right }, index) => rightTexts[index] === right);
  return createResult(exercise, isCorrect, joinAnswerParts(rightTexts));
}

/** Returns undefined when the exercise has no final answer or the student typed none. */
export function checkFinalAnswer(
  { finalAnswer }: StructuredExercise,
  input: string,
): InputCheck | undefined {
  const check = finalAnswer && checkMathAnswer(input, finalAnswer);
  return check?.reason === 'empty' ? undefined : check;
}

/** A wrong final answer is a miss, but keeps the points that the student claimed for the method. */
export function gradeStructured(
  exercise: StructuredExercise,
  draft: StructuredDraft,
): ExerciseResult {
  const { awardedPoints, maxPoints } = scoreRubric(
    exercise.rubric,
    draft.claimedPoints,
    countDraftWords(draft),
  );
  const isFinalAnswerWrong = checkFinalAnswer(exercise, draft.finalAnswer)?.status === 'incorrect';
  return {
    isCorrect: !isFinalAnswerWrong && awardedPoints >= maxPoints * PASSING_RATIO,
    awardedPoints,
    answerText: joinAnswerParts([draft.text, draft.finalAnswer]),
  };
}
