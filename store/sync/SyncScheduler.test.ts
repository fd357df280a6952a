import { SyncScheduler } from './SyncScheduler';

jest.useFakeTimers();

const TWENTY_KEYS = Array.from({ length: 20 }, (_, index) => `card-${index}`);

const runTask = jest.fn();
let scheduler: SyncScheduler;

beforeEach(() => {
  runTask.mockReset().mockResolvedValue(true);
  scheduler = new SyncScheduler();
  scheduler.start(runTask);
});

afterEach(() => scheduler.stop());

async function countRunsAfter(delayMs: number) {
  await jest.advanceTimersByTimeAsync(delayMs);
  return runTask.mock.calls.length;
}

it('runs 15 s after the first unsent change', async () => {
  scheduler.addChanges(['first']);
  expect(await countRunsAfter(14_999)).toBe(0);

  scheduler.addChanges(['second']);

  expect(await countRunsAfter(1)).toBe(1);
});

it('runs at once after 20 changed records', async () => {
  scheduler.addChanges(TWENTY_KEYS);

  expect(await countRunsAfter(0)).toBe(1);
});

it('counts repeated changes to one record once', async () => {
  TWENTY_KEYS.forEach(() => scheduler.addChanges(['draft']));

  expect(await countRunsAfter(0)).toBe(0);
});

it('doubles the retry delay up to five minutes', async () => {
  runTask.mockResolvedValue(false);
  await scheduler.requestRun();

  const delaysInSeconds = [];
  for (let retryIndex = 0; retryIndex < 10; retryIndex += 1) {
    const startMs = Date.now();
    await jest.advanceTimersToNextTimerAsync();
    delaysInSeconds.push((Date.now() - startMs) / 1000);
  }

  expect(delaysInSeconds).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
});

it('does not let changes shorten the backoff', async () => {
  runTask.mockResolvedValue(false);
  await scheduler.requestRun();

  scheduler.addChanges(TWENTY_KEYS);

  expect(await countRunsAfter(1_999)).toBe(1);
});

it('follows a run with one more, however many were requested during it', async () => {
  runTask.mockImplementationOnce(async () => {
    void scheduler.requestRun();
    void scheduler.requestRun();
    return true;
  });

  await scheduler.requestRun();

  expect(await countRunsAfter(0)).toBe(2);
});

it('runs nothing after stop', async () => {
  scheduler.addChanges(['first']);

  scheduler.stop();

  expect(await countRunsAfter(15_000)).toBe(0);
});
