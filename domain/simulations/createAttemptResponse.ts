import { listWordThresholds } from '../exercises/selfAssessment';
import { getMatrixSize } from '../math/matrixText';
import type { AttemptSnapshot } from './attemptSchemas';
import type { Paper, PaperItem, PaperSection } from './paper';
import type { Question } from './paperSchemas';
import type { AttemptResponse } from './simulationContracts';

function createQuestion({ id, label, points, prompt, rubric, finalAnswer }: PaperItem): Question {
  const answerFormat = finalAnswer && {
    kind: finalAnswer.kind,
    unit: finalAnswer.unit,
    matrixSize: getMatrixSize(finalAnswer),
  };
  return { id, label, points, prompt, wordThresholds: listWordThresholds(rubric), answerFormat };
}

function removeKeys(sections: PaperSection[]): PaperSection<Question>[] {
  return sections.map(({ groups }) => ({
    groups: groups.map(({ passage, items }) => ({ passage, items: items.map(createQuestion) })),
  }));
}

/** Adds the part of `paper` that the student may see in the attempt's state. */
export function createAttemptResponse(
  snapshot: AttemptSnapshot,
  { sections }: Paper,
  serverNowMs: number,
): AttemptResponse {
  const { state } = snapshot.attempt;
  return {
    ...snapshot,
    serverNowMs,
    questions: state === 'in_progress' ? removeKeys(sections) : undefined,
    solutions: state === 'graded' ? sections : undefined,
  };
}
