import { MAX_ANSWER_LENGTH } from '../records/draftSchema';
import { countWords } from '../text/countWords';
import type { AnswerContent } from './attemptSchemas';
import type { SimulationTrack } from './paper';

/** Keeps the 18 answers of a Mathematics paper within the size limit of one queued request. */
const MAX_WORKING_LENGTH = 7_000;

/** Where the latest answers of an attempt are stored. */
export type AnswerSaveState = 'empty' | 'device' | 'server' | 'failed';

export const EMPTY_ANSWER: AnswerContent = {
  text: '',
  finalAnswer: '',
  isOnPaper: false,
  paperWordCount: null,
};

export function getMaxTextLength(track: SimulationTrack): number {
  return track === 'ro' ? MAX_ANSWER_LENGTH : MAX_WORKING_LENGTH;
}

export function hasWriting({ text, isOnPaper }: AnswerContent): boolean {
  return isOnPaper || text.trim() !== '';
}

export function hasFinalAnswer({ finalAnswer }: AnswerContent): boolean {
  return finalAnswer.trim() !== '';
}

export function isAnswered(answer: AnswerContent): boolean {
  return hasWriting(answer) || hasFinalAnswer(answer);
}

export function areAnswersEqual(first: AnswerContent, second: AnswerContent): boolean {
  return (
    first.text === second.text &&
    first.finalAnswer === second.finalAnswer &&
    first.isOnPaper === second.isOnPaper &&
    first.paperWordCount === second.paperWordCount
  );
}

/** Returns null for an answer on paper whose length is not declared. */
export function countAnswerWords(answer: AnswerContent): number | null {
  return answer.isOnPaper ? answer.paperWordCount : countWords(answer.text);
}
