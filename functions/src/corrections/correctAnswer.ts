import { logger } from 'firebase-functions/logger';

import { CORRECT_ANSWER } from '@/domain/corrections/correctionContracts';
import type {
  Correction,
  CorrectionItem,
  Submission,
} from '@/domain/corrections/correctionSchemas';
import { scoreCorrection } from '@/domain/corrections/scoreCorrection';
import type { AnswerContent } from '@/domain/simulations/attemptSchemas';
import { getRecordPath } from '@/domain/sync/syncProtocol';
import { countWords } from '@/domain/text/countWords';

import { assertNotDeleted } from '../account/deletedUsers';
import { buildCorrectionRequest } from '../languageModel/prompts/correctionPrompt';
import { defineCallable } from '../platform/defineCallable';
import { RefusalError } from '../platform/errors';
import type { ServerServices } from '../serverServices';
import { storeItemAssessment } from '../simulations/storeItemAssessment';
import { assertPremium } from '../subscription/assertPremium';
import { loadTaskContext, type TaskContext } from './loadTaskContext';
import { startGradingRun } from './startGradingRun';

/** A simulation is graded as it was submitted. The app supplies only the transcript of paper. */
function applySimulationAnswer(
  submission: Submission,
  { text, finalAnswer, isOnPaper }: AnswerContent,
): Submission {
  if (isOnPaper) return { ...submission, finalAnswer };
  return { ...submission, answerText: text, finalAnswer, pageIds: [] };
}

async function gradeAnswer(
  correction: Correction,
  { task, simulation }: TaskContext,
  { languageModel, firestore }: ServerServices,
): Promise<CorrectionItem[]> {
  const { grades } = await languageModel.generateReply(buildCorrectionRequest(task, correction));
  const wordCount = countWords(correction.answerText);
  const attainableRubric = simulation?.attainableRubric;
  const items = scoreCorrection({ rubric: task.rubric, attainableRubric, grades, wordCount });

  if (simulation) {
    await storeItemAssessment(firestore, simulation.key, {
      itemId: task.id,
      source: 'correction',
      requirementPoints: items.map(({ awardedPoints }) => awardedPoints),
      wordCount,
      assessedAt: correction.createdAt,
    });
  }
  return items;
}

/** The outcome is stored as well as returned, so it reaches an app that closed during the call. */
export const correctAnswer = defineCallable(CORRECT_ANSWER, async ({ uid, input }, services) => {
  const { firestore, clock } = services;
  await assertPremium(uid, services);
  const context = await loadTaskContext(firestore, uid, input);
  const { task, simulation } = context;
  const submission = simulation ? applySimulationAnswer(input, simulation.answer) : input;
  if (submission.answerText.trim() === '') throw new RefusalError('emptyAnswer');

  const nowMs = clock.getNowMs();
  const { correction, isStarted } = await startGradingRun(firestore, uid, {
    ...submission,
    subjectId: task.subjectId,
    title: task.title,
    status: 'pending',
    items: [],
    createdAt: nowMs,
    startedAt: nowMs,
  });
  if (!isStarted) return correction;

  let outcome: Pick<Correction, 'status' | 'items'>;
  try {
    outcome = { status: 'done', items: await gradeAnswer(correction, context, services) };
  } catch (error) {
    logger.error(`Grading failed for correction ${correction.id}`, error);
    outcome = { status: 'failed', items: [] };
  }
  await assertNotDeleted(firestore, uid);
  await firestore.doc(getRecordPath(uid, 'corrections', correction.id)).update(outcome);
  return { ...correction, ...outcome };
});
