import { calculateMastery, type ResultsById } from '../progress/mastery';
import { hashText } from '../text/hashText';

export const REVISION_SET_SIZE = 10;

const UNSTARTED_CHAPTER_WEIGHT = 0.5;
const BASE_CHAPTER_WEIGHT = 1;
const ERROR_RATE_WEIGHT = 6;
const INCORRECT_EXERCISE_MULTIPLIER = 2;
const HASH_VALUE_COUNT = 2 ** 16;

function getChapterWeight(exerciseIds: readonly string[], resultsById: ResultsById): number {
  const { gradedCount, accuracy } = calculateMastery(exerciseIds, resultsById);
  if (gradedCount === 0) return UNSTARTED_CHAPTER_WEIGHT;
  return BASE_CHAPTER_WEIGHT + ERROR_RATE_WEIGHT * (1 - accuracy);
}

/**
 * Draws up to `REVISION_SET_SIZE` distinct exercises, favouring weak chapters and, within them,
 * incorrect answers. `chapters` holds the exercise ids of each chapter. `seed` decides the draw.
 */
export function pickRevisionExercises(
  chapters: readonly (readonly string[])[],
  resultsById: ResultsById,
  seed: number,
): string[] {
  const candidates = chapters.flatMap((exerciseIds) => {
    const baseWeight = getChapterWeight(exerciseIds, resultsById) / exerciseIds.length;
    return exerciseIds.map((id) => {
      const multiplier = resultsById.get(id) === false ? INCORRECT_EXERCISE_MULTIPLIER : 1;
      const uniformValue = (hashText(`${seed}:${id}`) + 1) / HASH_VALUE_COUNT;
      // The smallest exponential keys are a weighted sample without replacement.
      return { id, sortKey: -Math.log(uniformValue) / (baseWeight * multiplier) };
    });
  });
  return candidates
    .sort((first, second) => first.sortKey - second.sortKey)
    .slice(0, REVISION_SET_SIZE)
    .map(({ id }) => id);
}
