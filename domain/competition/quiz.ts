import type { MultipleChoiceExercise } from '../exercises/exerciseSchema';
import type {
  CompetitionAnswers,
  CompetitionQuestion,
  CompetitionSolution,
} from './competitionContracts';

/** Sorts the options by text. `shuffleOptions` would reveal the key, because the app can invert it. */
export function createQuestion(exercise: MultipleChoiceExercise): CompetitionQuestion {
  const { id, prompt, answer, distractors } = exercise;
  const options = [answer, ...distractors.map(({ text }) => text)].sort();
  return { id, prompt, options };
}

export function createSolution(
  exercise: MultipleChoiceExercise,
  chosenOption: string | undefined,
): CompetitionSolution {
  const { answer, explanation, distractors } = exercise;
  const feedback = distractors.find(({ text }) => text === chosenOption)?.feedback;
  return { ...createQuestion(exercise), answer, explanation, chosenOption, feedback };
}

/** Returns the items of `answers` that name a question in `questions` and one of its options. */
export function filterValidAnswers(
  questions: readonly CompetitionQuestion[],
  answers: CompetitionAnswers,
): CompetitionAnswers {
  return Object.fromEntries(
    Object.entries(answers).filter(([questionId, option]) =>
      questions.some(({ id, options }) => id === questionId && options.includes(option)),
    ),
  );
}

export function countValidAnswers(
  questions: readonly CompetitionQuestion[],
  answers: CompetitionAnswers,
): number {
  return Object.keys(filterValidAnswers(questions, answers)).length;
}

/** Returns the 1-based numbers of the `questions` that have no valid answer. */
export function listUnansweredNumbers(
  questions: readonly CompetitionQuestion[],
  answers: CompetitionAnswers,
): number[] {
  const validAnswers = filterValidAnswers(questions, answers);
  return questions.flatMap(({ id }, index) => (id in validAnswers ? [] : [index + 1]));
}

export function scoreAnswers(
  quiz: readonly MultipleChoiceExercise[],
  answers: CompetitionAnswers,
): number {
  return quiz.filter(({ id, answer }) => answers[id] === answer).length;
}
