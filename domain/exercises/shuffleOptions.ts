import { hashText } from '../text/hashText';

/** Coprime with 3, 4 and 5, so the first option changes its index between consecutive showings. */
const PERMUTATION_STEP = 7;

/** Returns `options` in an order that depends only on `exerciseId` and `attemptCount`. */
export function shuffleOptions<Option>(
  options: readonly Option[],
  exerciseId: string,
  attemptCount: number,
): Option[] {
  // Each digit of this number, in the factorial base, is the index at which one option is inserted.
  let permutationNumber = hashText(exerciseId) + attemptCount * PERMUTATION_STEP;
  const insertions = options.map((option, optionIndex) => {
    const radix = options.length - optionIndex;
    const insertionIndex = permutationNumber % radix;
    permutationNumber = Math.floor(permutationNumber / radix);
    return { option, insertionIndex };
  });

  const shuffledOptions: Option[] = [];
  for (const { option, insertionIndex } of insertions.reverse()) {
    shuffledOptions.splice(insertionIndex, 0, option);
  }
  return shuffledOptions;
}
