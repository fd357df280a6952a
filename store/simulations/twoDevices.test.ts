import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { selectScoreParts } from '@/store/progress/scoreParts';
import { TEST_NOW_MS } from '@/test/createTestServices';
import { FakeSimulationServer } from '@/test/fakeSimulationServer';
import {
  ATTEMPT_ID,
  EQUATION_ITEM,
  MATH_PAPER,
  MATRIX_ITEM,
  PAPER_DURATION_MS,
  PROOF_ITEM,
} from '@/test/simulationFixtures';
import { startTwoDevices, type SyncDevice } from '@/test/syncDevice';

import { saveAnswer, selectAnswer } from './answers';
import { assessItem } from './assessments';
import { selectRunningAttempts } from './attemptSelectors';
import { refreshAttempts, refreshClockOffsets, startAttempt } from './fetchAttempts';
import { storeQueuedResponses } from './storeResponses';
import { submitAttempt } from './submitAttempt';

let server: FakeSimulationServer;
let phone: SyncDevice;
let tablet: SyncDevice;

function advanceClocks(durationMs: number) {
  server.nowMs += durationMs;
  phone.services.clock.setNowMs(server.nowMs + millisecondsInHour);
  tablet.services.clock.setNowMs(server.nowMs - millisecondsInHour);
}

async function connectDevice(device: SyncDevice) {
  device.services.networkMonitor.setIsOnline(true);
  await device.store.dispatch(refreshAttempts());
  await device.runSync();
  await device.store.dispatch(storeQueuedResponses());
}

function saveFinalAnswer({ store }: SyncDevice, itemId: string, finalAnswer: string) {
  store.dispatch(saveAnswer(ATTEMPT_ID, itemId, { finalAnswer }));
}

async function submitFrom(device: SyncDevice) {
  await device.store.dispatch(submitAttempt(ATTEMPT_ID));
  await connectDevice(device);
}

function getSimulationPart({ store }: SyncDevice) {
  return selectScoreParts(store.getState(), TEST_NOW_MS).simulation;
}

beforeEach(async () => {
  jest.useFakeTimers();
  ({ phone, tablet } = await startTwoDevices());
  server = new FakeSimulationServer(MATH_PAPER);
  server.connectDevice(phone.services);
  server.connectDevice(tablet.services);
  advanceClocks(0);
  await phone.store.dispatch(startAttempt(MATH_PAPER.id, ATTEMPT_ID));
});

it('continues on a second device with the answers of the first', async () => {
  saveFinalAnswer(phone, EQUATION_ITEM.id, '4');
  await connectDevice(phone);

  await connectDevice(tablet);

  expect(selectAnswer(tablet.store.getState(), ATTEMPT_ID, EQUATION_ITEM.id).finalAnswer).toBe('4');
});

it("corrects the deadline by the second device's own clock offset", async () => {
  await connectDevice(tablet);

  expect(selectRunningAttempts(tablet.store.getState())).toMatchObject([
    { deviceDeadlineAt: tablet.services.clock.getNowMs() + PAPER_DURATION_MS },
  ]);
});

it.each([-1, 1])('keeps the remaining time when the clock is moved by %i h', async (hourCount) => {
  const { clock } = phone.services;
  clock.setNowMs(clock.getNowMs() + hourCount * millisecondsInHour);

  await phone.store.dispatch(refreshClockOffsets());

  expect(selectRunningAttempts(phone.store.getState())).toMatchObject([
    { deviceDeadlineAt: clock.getNowMs() + PAPER_DURATION_MS },
  ]);
});

it("keeps the deadline when the response with the server's time is delayed", async () => {
  const { clock } = phone.services;
  const deviceDeadlineAt = clock.getNowMs() + PAPER_DURATION_MS;

  const refresh = phone.store.dispatch(refreshClockOffsets());
  clock.setNowMs(clock.getNowMs() + millisecondsInMinute);
  await refresh;

  expect(selectRunningAttempts(phone.store.getState())).toMatchObject([{ deviceDeadlineAt }]);
});

describe('when the first device reconnects after the second submitted', () => {
  beforeEach(async () => {
    phone.services.networkMonitor.setIsOnline(false);
    saveFinalAnswer(phone, EQUATION_ITEM.id, '5');
    saveFinalAnswer(phone, MATRIX_ITEM.id, '[[1; 2]; [3; 4]]');
    advanceClocks(millisecondsInMinute);
    await connectDevice(tablet);
    saveFinalAnswer(tablet, EQUATION_ITEM.id, '4');
    await submitFrom(tablet);
    await connectDevice(phone);
  });

  it('keeps the newer answer, although the stale device has the later clock', () => {
    expect(server.snapshot?.itemResults[EQUATION_ITEM.id]?.answer.finalAnswer).toBe('4');
  });

  it('grades the answer that only the first device had', () => {
    expect(getSimulationPart(phone)).toBe(0.2);
  });
});

describe('the preparation score', () => {
  beforeEach(async () => {
    phone.store.dispatch(saveAnswer(ATTEMPT_ID, PROOF_ITEM.id, { isOnPaper: true }));
    await submitFrom(phone);
  });

  function assessProof() {
    phone.store.dispatch(assessItem(ATTEMPT_ID, PROOF_ITEM.id, { requirementPoints: [2, 3] }));
  }

  it('omits a provisional result', () => {
    expect(getSimulationPart(phone)).toBeNull();
  });

  it('includes a result that was assessed offline, after a restart', async () => {
    phone.services.networkMonitor.setIsOnline(false);
    assessProof();

    await phone.restart();

    expect(getSimulationPart(phone)).toBe(0.15);
  });

  it('includes a result from another device', async () => {
    assessProof();
    await connectDevice(phone);

    await connectDevice(tablet);

    expect(getSimulationPart(tablet)).toBe(0.15);
  });
});
