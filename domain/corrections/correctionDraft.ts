import type { CorrectionDraft, DraftPage } from '../records/correctionDraftSchemas';
import { MAX_ANSWER_LENGTH } from '../records/draftSchema';
import type { Submission } from './correctionSchemas';

type SubmissionProblem = 'pendingPages' | 'failedPages' | 'empty' | 'tooLong';

export function isPagePending({ status }: DraftPage): boolean {
  return status === 'uploading' || status === 'uploaded';
}

/** `answerText` is the typed text, then the transcripts in page order. */
export function buildSubmission(draft: CorrectionDraft): Submission {
  const { id, exerciseId, simulationAttemptId, typedText, finalAnswer, pages } = draft;
  const answerText = [typedText, ...pages.map(({ transcript }) => transcript)]
    .map((text) => text.trim())
    .filter((text) => text !== '')
    .join('\n\n');
  const pageIds = pages.map((page) => page.id);
  return { id, exerciseId, simulationAttemptId, answerText, finalAnswer, pageIds };
}

export function findSubmissionProblem(draft: CorrectionDraft): SubmissionProblem | undefined {
  if (draft.pages.some(isPagePending)) return 'pendingPages';
  if (draft.pages.some(({ status }) => status === 'failed')) return 'failedPages';
  const { answerText } = buildSubmission(draft);
  if (answerText === '') return 'empty';
  return answerText.length > MAX_ANSWER_LENGTH ? 'tooLong' : undefined;
}
