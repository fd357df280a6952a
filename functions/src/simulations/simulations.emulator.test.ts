import { randomUUID } from 'node:crypto';

import { checkMathAnswer } from '@/domain/exercises/checkMathAnswer';
import type { ItemAnswer } from '@/domain/simulations/attemptSchemas';
import { DEADLINE_TOLERANCE_MS } from '@/domain/simulations/attemptTransitions';
import { listPaperItems } from '@/domain/simulations/paper';
import { TEST_NOW_MS } from '@/test/createTestServices';
import { callHandler, createTestServerServices } from '@/test/emulator/testServer';
import {
  ATTEMPT_ID,
  buildAnswer,
  buildAssessment,
  EQUATION_ITEM,
  MATH_PAPER,
  MATRIX_ITEM,
  PAPER_DURATION_MS,
  PROOF_ITEM,
} from '@/test/simulationFixtures';

import { assessSimulationItem } from './assessSimulationItem';
import { closeAbandonedSimulations, SUBMISSION_GRACE_MS } from './closeAbandonedSimulations';
import { getSimulation } from './getSimulation';
import { startSimulation } from './startSimulation';
import { submitSimulation } from './submitSimulation';

jest.mock('@/generated/server/papers', () => ({
  PAPERS: [jest.requireActual('@/test/simulationFixtures').MATH_PAPER],
}));

jest.mock('@/domain/exercises/checkMathAnswer', () => ({
  checkMathAnswer: jest.fn(
    jest.requireActual('@/domain/exercises/checkMathAnswer').checkMathAnswer,
  ),
}));

const uid = 'ana';
const DEADLINE_AT = TEST_NOW_MS + PAPER_DURATION_MS;
const CORRECT_ANSWER = buildAnswer(EQUATION_ITEM, { finalAnswer: '4', updatedAt: 10 });
const PROOF_ANSWER = buildAnswer(PROOF_ITEM, { text: 'Derivata este pozitivă.' });

let services: ReturnType<typeof createTestServerServices>;

function startAttempt(attemptId: string = ATTEMPT_ID, paperId = MATH_PAPER.id) {
  return callHandler(startSimulation, services, { uid, input: { attemptId, paperId } });
}

function submitAnswers(...answers: ItemAnswer[]) {
  const input = { attemptId: ATTEMPT_ID, answers, submittedAt: services.clock.getNowMs() };
  return callHandler(submitSimulation, services, { uid, input });
}

function submitAutomaticallyAt(serverNowMs: number) {
  services.clock.setNowMs(serverNowMs);
  const input = { attemptId: ATTEMPT_ID, answers: [CORRECT_ANSWER], submittedAt: DEADLINE_AT };
  return callHandler(submitSimulation, services, { uid, input: { ...input, isAutomatic: true } });
}

function assessProof(points: number[], source: 'self' | 'correction' = 'self') {
  const input = { attemptId: ATTEMPT_ID, ...buildAssessment(PROOF_ITEM, points, { source }) };
  return callHandler(assessSimulationItem, services, { uid, input });
}

function fetchAttempt(callerId = uid) {
  return callHandler(getSimulation, services, { uid: callerId, input: { attemptId: ATTEMPT_ID } });
}

function autosaveAnswer(answer: ItemAnswer) {
  const path = `users/${uid}/simulationAnswers/${ATTEMPT_ID}_${answer.itemId}`;
  return services.firestore.doc(path).set({ ...answer, attemptId: ATTEMPT_ID });
}

function runJobAt(nowMs = DEADLINE_AT + SUBMISSION_GRACE_MS) {
  services.clock.setNowMs(nowMs);
  return closeAbandonedSimulations.runJob(services);
}

function failNextCheck() {
  jest.mocked(checkMathAnswer).mockImplementationOnce(() => {
    throw new Error('The checker failed');
  });
}

beforeEach(async () => {
  services = createTestServerServices();
  await startAttempt();
});

describe('startSimulation', () => {
  it('sets the deadline from the server clock', async () => {
    const { attempt } = await fetchAttempt();

    expect(attempt).toMatchObject({ state: 'in_progress', deadlineAt: DEADLINE_AT });
  });

  it('returns an item without its key, rubric or solution', async () => {
    const { questions = [], solutions } = await startAttempt();

    expect(solutions).toBeUndefined();
    expect(listPaperItems(questions)[1]).toEqual({
      id: MATRIX_ITEM.id,
      label: MATRIX_ITEM.label,
      points: 5,
      prompt: MATRIX_ITEM.prompt,
      wordThresholds: [],
      answerFormat: { kind: 'matrix', matrixSize: { rowCount: 2, columnCount: 2 } },
    });
  });

  it('resumes the running attempt on a second start', async () => {
    expect((await startAttempt(randomUUID())).attempt.id).toBe(ATTEMPT_ID);
  });

  it('starts a new attempt after the deadline', async () => {
    services.clock.setNowMs(DEADLINE_AT);

    expect((await startAttempt(randomUUID())).attempt.startedAt).toBe(DEADLINE_AT);
  });

  it('refuses an unknown paper', () =>
    expect(startAttempt(randomUUID(), 'unknown')).rejects.toMatchObject({
      refusalCode: 'paperNotFound',
    }));
});

it("refuses to return another user's attempt", () =>
  expect(fetchAttempt('dan')).rejects.toMatchObject({ refusalCode: 'attemptNotFound' }));

describe('submitSimulation', () => {
  it('declines an automatic submission before the deadline, and returns no solutions', async () => {
    const response = await submitAutomaticallyAt(DEADLINE_AT - DEADLINE_TOLERANCE_MS - 1);

    expect(response.attempt.state).toBe('in_progress');
    expect(response.solutions).toBeUndefined();
  });

  it("grades an automatic submission within the deadline's tolerance", async () => {
    const { attempt } = await submitAutomaticallyAt(DEADLINE_AT - DEADLINE_TOLERANCE_MS);

    expect(attempt).toMatchObject({ state: 'graded', scaleScore: 15 });
  });

  it('merges an early automatic submission after another device submitted', async () => {
    await submitAnswers();

    expect((await submitAutomaticallyAt(TEST_NOW_MS)).attempt.scaleScore).toBe(15);
  });

  it('grades a submission that arrives a day late', async () => {
    services.clock.setNowMs(DEADLINE_AT + 24 * 60 * 60_000);

    const { attempt } = await submitAnswers(CORRECT_ANSWER);

    expect(attempt).toMatchObject({ state: 'graded', scaleScore: 15 });
  });

  it('keeps the answers in the submitted state when grading fails', async () => {
    failNextCheck();

    await expect(submitAnswers(CORRECT_ANSWER)).rejects.toThrow('The checker failed');

    expect(await fetchAttempt()).toMatchObject({
      attempt: { state: 'submitted' },
      itemResults: { [EQUATION_ITEM.id]: { answer: CORRECT_ANSWER } },
    });
  });

  it('changes nothing on a double submit', async () => {
    const firstResponse = await submitAnswers(CORRECT_ANSWER);

    expect(await submitAnswers(CORRECT_ANSWER)).toEqual(firstResponse);
  });

  it('prefers a newer autosave to the answer of a stale device', async () => {
    await autosaveAnswer(CORRECT_ANSWER);

    const { attempt } = await submitAnswers({ ...CORRECT_ANSWER, finalAnswer: '5', updatedAt: 9 });

    expect(attempt.scaleScore).toBe(15);
  });
});

describe('assessSimulationItem', () => {
  it('clamps the points and recomputes the score', async () => {
    await submitAnswers(PROOF_ANSWER);

    await assessProof([50, 1]);

    expect((await fetchAttempt()).attempt).toMatchObject({ scaleScore: 13, openPoints: 0 });
  });

  it('refuses an attempt in progress', () =>
    expect(assessProof([2, 3])).rejects.toMatchObject({ refusalCode: 'attemptNotGraded' }));

  it('refuses points that claim to come from a correction', () =>
    expect(assessProof([2, 3], 'correction')).rejects.toMatchObject({
      refusalCode: 'invalidInput',
    }));
});

describe('closeAbandonedSimulations', () => {
  it('leaves an attempt within the grace period', async () => {
    await runJobAt(DEADLINE_AT + SUBMISSION_GRACE_MS - 1);

    expect((await fetchAttempt()).attempt.state).toBe('in_progress');
  });

  it('grades an abandoned attempt from its autosave', async () => {
    await autosaveAnswer(CORRECT_ANSWER);

    await runJobAt();

    expect((await fetchAttempt()).attempt).toMatchObject({ state: 'graded', scaleScore: 15 });
  });

  it('expires a blank attempt', async () => {
    await runJobAt();

    expect((await fetchAttempt()).attempt).toMatchObject({ state: 'expired', scaleScore: null });
  });

  it('repeats a grading that failed', async () => {
    failNextCheck();
    await submitAnswers(CORRECT_ANSWER).catch(() => undefined);

    await runJobAt();

    expect((await fetchAttempt()).attempt.state).toBe('graded');
  });

  it('lets a later submission grade an expired attempt', async () => {
    await runJobAt();

    const { attempt } = await submitAnswers(CORRECT_ANSWER);

    expect(attempt).toMatchObject({ state: 'graded', scaleScore: 15 });
  });

  it('lets a later submission regrade only the items that it changes', async () => {
    await autosaveAnswer(PROOF_ANSWER);
    await runJobAt();
    await assessProof([2, 1]);

    const { attempt } = await submitAnswers(PROOF_ANSWER, CORRECT_ANSWER);

    expect(attempt).toMatchObject({ scaleScore: 18, openPoints: 0 });
  });
});
