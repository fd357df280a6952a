import { countWords } from '../text/countWords';
import type { ClaimedPoints } from './selfAssessment';

/** Everything that the student has entered for a structured exercise before it is graded. */
export type StructuredDraft = {
  text: string;
  finalAnswer: string;
  isOnPaper: boolean;
  /** The length that the student declared for an answer on paper. */
  paperWordCount: number | null;
  /** True once the model answer was shown. The answer cannot change after that. */
  isSubmitted: boolean;
  claimedPoints: ClaimedPoints;
};

export const EMPTY_DRAFT: StructuredDraft = {
  text: '',
  finalAnswer: '',
  isOnPaper: false,
  paperWordCount: null,
  isSubmitted: false,
  claimedPoints: [],
};

export function countDraftWords({ text, isOnPaper, paperWordCount }: StructuredDraft): number {
  return isOnPaper ? (paperWordCount ?? 0) : countWords(text);
}
