import type { ExerciseProgress } from '../records/exerciseProgressSchema';

const MIN_GRADED_COUNT = 3;
const WEAK_ACCURACY_THRESHOLD = 0.7;

/** The result of the latest attempt, by exercise id. */
export type ResultsById = ReadonlyMap<string, ExerciseProgress['lastIsCorrect']>;

export type Mastery = {
  exerciseCount: number;
  gradedCount: number;
  correctCount: number;
  /** correctCount / exerciseCount, or 0 with no exercises. */
  ratio: number;
  /** correctCount / gradedCount, or 0 with no graded exercise. */
  accuracy: number;
  isWeak: boolean;
};

export function calculateMastery(
  exerciseIds: readonly string[],
  resultsById: ResultsById,
): Mastery {
  const results = exerciseIds.flatMap((id) => resultsById.get(id) ?? []);
  const correctCount = results.filter((isCorrect) => isCorrect).length;
  const accuracy = results.length === 0 ? 0 : correctCount / results.length;
  return {
    exerciseCount: exerciseIds.length,
    gradedCount: results.length,
    correctCount,
    ratio: exerciseIds.length === 0 ? 0 : correctCount / exerciseIds.length,
    accuracy,
    isWeak: results.length >= MIN_GRADED_COUNT && accuracy < WEAK_ACCURACY_THRESHOLD,
  };
}

/** Returns the chapters that have a graded exercise, the least accurate first. */
export function rankByWeakness<Chapter extends { mastery: Mastery }>(
  chapters: readonly Chapter[],
): Chapter[] {
  return chapters
    .filter(({ mastery }) => mastery.gradedCount > 0)
    .sort((first, second) => first.mastery.accuracy - second.mastery.accuracy);
}

export function listWeakChapters<Chapter extends { mastery: Mastery }>(
  chapters: readonly Chapter[],
): Chapter[] {
  return rankByWeakness(chapters.filter(({ mastery }) => mastery.isWeak));
}
