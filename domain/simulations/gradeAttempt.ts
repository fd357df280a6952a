import { checkMathAnswer } from '../exercises/checkMathAnswer';
import { hasFinalAnswer } from './answers';
import type { AttemptSnapshot } from './attemptSchemas';
import { recomputeScore } from './attemptTransitions';
import { listPaperItems, type PaperSection } from './paper';

/** Checks the final answers that have no verdict. Returns `snapshot` unless it is `submitted`. */
export function gradeAttempt(snapshot: AttemptSnapshot, sections: PaperSection[]): AttemptSnapshot {
  if (snapshot.attempt.state !== 'submitted') return snapshot;

  const itemResults = { ...snapshot.itemResults };
  for (const { id, finalAnswer: key } of listPaperItems(sections)) {
    const result = itemResults[id];
    if (!key || !result || result.verdict || !hasFinalAnswer(result.answer)) continue;
    const { status } = checkMathAnswer(result.answer.finalAnswer, key);
    itemResults[id] = { ...result, verdict: status };
  }
  const attempt = { ...snapshot.attempt, state: 'graded' as const };
  return recomputeScore({ attempt, itemResults }, sections);
}
