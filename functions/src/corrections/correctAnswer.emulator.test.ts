import { logger } from 'firebase-functions/logger';

import { PENDING_TIMEOUT_MS } from '@/domain/corrections/correction';
import type { ItemAnswer } from '@/domain/simulations/attemptSchemas';
import { buildCorrection, CORRECTION_TASK } from '@/test/correctionFixtures';
import { TEST_NOW_MS } from '@/test/createTestServices';
import { type CorrectionServer, startCorrectionServer } from '@/test/emulator/correctionServer';
import {
  ATTEMPT_ID,
  buildAnswer,
  buildAssessment,
  ESSAY_ITEM,
  ROMANIAN_PAPER,
} from '@/test/simulationFixtures';

import { assessSimulationItem } from '../simulations/assessSimulationItem';
import { startSimulation } from '../simulations/startSimulation';
import { submitSimulation } from '../simulations/submitSimulation';

jest.mock('@/generated/server/correctionTasks', () => ({
  CORRECTION_TASKS: [jest.requireActual('@/test/correctionFixtures').CORRECTION_TASK],
}));
jest.mock('@/generated/server/papers', () => ({
  PAPERS: [jest.requireActual('@/test/simulationFixtures').ROMANIAN_PAPER],
}));

const CORRECTION_PATH = 'corrections/correction-1';
const COUNTER_PATH = 'usageCounters/2027-02';

let server: CorrectionServer;

beforeEach(async () => {
  jest.spyOn(logger, 'error').mockImplementation();
  jest.spyOn(logger, 'warn').mockImplementation().mockClear();
  server = await startCorrectionServer();
  server.setModelPoints(9, 9);
});

afterEach(() => server.modelServer.close());

it('stores the points clamped to its own rubric', async () => {
  await server.submitAnswer({ rubric: [{ requirement: 'Oricare', maxPoints: 100 }] });

  expect(await server.readDocument(CORRECTION_PATH)).toMatchObject({
    status: 'done',
    items: [
      { awardedPoints: 3, maxPoints: 3 },
      { awardedPoints: 1, maxPoints: 1 },
    ],
  });
});

it('gives the model the model answer from its own content', async () => {
  await server.submitAnswer();

  expect(server.getLastPrompt()).toContain(CORRECTION_TASK.modelAnswer);
});

it.each([
  ['status 429', () => server.modelServer.setResponse(429)],
  ['a truncated reply', () => server.setModelReply('{"grades": [', 'length')],
  ['a malformed reply', () => server.setModelReply('Nota zece')],
  ['a reply that omits a requirement', () => server.setModelPoints(3)],
])('stores the answer as failed, with no points, after %s', async (_name, arrangeFailure) => {
  arrangeFailure();

  await server.submitAnswer();

  expect(await server.readDocument(CORRECTION_PATH)).toEqual(buildCorrection({ status: 'failed' }));
});

it('grades a failed correction again without counting it twice', async () => {
  server.modelServer.setResponse(429);
  await server.submitAnswer();
  server.setModelPoints(3, 1);

  const { status } = await server.submitAnswer();

  expect(status).toBe('done');
  expect(await server.readDocument(COUNTER_PATH)).toMatchObject({ correctionCount: 1 });
});

it.each([
  ['done', PENDING_TIMEOUT_MS, 0],
  ['pending', PENDING_TIMEOUT_MS - 1, 0],
  ['pending', PENDING_TIMEOUT_MS, 1],
] as const)(
  'for a %s correction after %i ms, calls the model %i times',
  async (status, elapsedMs, expectedCount) => {
    await server.getDocumentReference(CORRECTION_PATH).set(buildCorrection({ status }));
    server.services.clock.setNowMs(TEST_NOW_MS + elapsedMs);

    await server.submitAnswer();

    expect(server.modelServer.requests).toHaveLength(expectedCount);
  },
);

it.each([
  [199, 0],
  [200, 1],
])(
  'grades after %i corrections in a month, with %i warnings',
  async (correctionCount, expectedCount) => {
    await server.getDocumentReference(COUNTER_PATH).set({ correctionCount });

    await expect(server.submitAnswer()).resolves.toMatchObject({ status: 'done' });

    expect(logger.warn).toHaveBeenCalledTimes(expectedCount);
  },
);

it.each([
  ['a blank answer', { answerText: ' \n' }, 'emptyAnswer'],
  ['20,001 characters', { answerText: 'a'.repeat(20_001) }, 'invalidInput'],
  ['9 pages', { pageIds: [...'123456789'] }, 'invalidInput'],
  ['an id with a slash', { id: 'a/b/c' }, 'invalidInput'],
  ['an unknown exercise', { exerciseId: 'unknown' }, 'exerciseNotFound'],
])('refuses %s', async (_name, fields, refusalCode) => {
  await expect(server.submitAnswer(fields)).rejects.toMatchObject({ refusalCode });
});

describe('an item of a simulation', () => {
  const source = { exerciseId: ESSAY_ITEM.id, simulationAttemptId: ATTEMPT_ID };
  const longText = 'cuvânt '.repeat(50);

  function submitPaper(answer: Partial<ItemAnswer>) {
    const answers = [buildAnswer(ESSAY_ITEM, answer)];
    const input = { attemptId: ATTEMPT_ID, answers, submittedAt: TEST_NOW_MS };
    return server.callFunction(submitSimulation, input);
  }

  async function readScaleScore() {
    return (await server.readDocument(`simulationAttempts/${ATTEMPT_ID}`))?.scaleScore;
  }

  beforeEach(() =>
    server.callFunction(startSimulation, { attemptId: ATTEMPT_ID, paperId: ROMANIAN_PAPER.id }),
  );

  it('is refused while the attempt runs', async () => {
    await expect(server.submitAnswer(source)).rejects.toMatchObject({
      refusalCode: 'attemptNotGraded',
    });
  });

  it('replaces the self-assessment in the score', async () => {
    await submitPaper({ text: longText });
    const assessment = buildAssessment(ESSAY_ITEM, [6, 4]);
    await server.callFunction(assessSimulationItem, { attemptId: ATTEMPT_ID, ...assessment });
    server.setModelPoints(3, 2);

    await server.submitAnswer(source);

    expect(await readScaleScore()).toBe(15);
  });

  it('is graded on the text that was submitted', async () => {
    await submitPaper({ text: 'Prea scurt.' });

    const { answerText } = await server.submitAnswer({ ...source, answerText: longText });

    expect(answerText).toBe('Prea scurt.');
  });

  it('on paper takes its word count from the transcript', async () => {
    await submitPaper({ isOnPaper: true, paperWordCount: 5 });

    await server.submitAnswer({ ...source, answerText: longText });

    expect(await readScaleScore()).toBe(20);
  });

  it('is shown to the model with its passage', async () => {
    await submitPaper({ text: longText });

    await server.submitAnswer(source);

    expect(server.getLastPrompt()).toContain('Era o dimineață de toamnă.');
  });
});
