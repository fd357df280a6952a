import { applyAttempt, projectAttempts } from './exerciseProgress';

const ANSWERED_AT = new Date(2027, 1, 15, 18).getTime();

function buildAttempts(results, exerciseId = 'exercise-1') {
  return results.map((isCorrect, index) => ({
    id: `${exerciseId}-attempt-${index}`,
    exerciseId,
    isCorrect,
    answeredAt: ANSWERED_AT + index,
  }));
}

function applyResults(results) {
  return buildAttempts(results).reduce(applyAttempt, undefined);
}

describe('applyAttempt', () => {
  it.each([
    { results: [false], intervalDays: 1, streak: 0 },
    { results: [false, true], intervalDays: 3, streak: 1 },
    { results: [false, true, true], intervalDays: 7, streak: 2 },
    { results: [false, true, true, false], intervalDays: 1, streak: 0 },
  ])('is due in $intervalDays days after $results', ({ results, intervalDays, streak }) => {
    const dueAt = new Date(2027, 1, 15 + intervalDays).getTime();

    expect(applyResults(results).missedQueueEntry).toEqual({ dueAt, streak });
  });

  it('leaves the queue on the third consecutive correct answer', () => {
    expect(applyResults([false, true, true, true]).missedQueueEntry).toBeNull();
  });

  it('does not queue an exercise that was never missed', () => {
    expect(applyResults([true, null]).missedQueueEntry).toBeNull();
  });

  it('keeps the queue entry on an ungraded answer', () => {
    const { missedQueueEntry } = applyResults([false, true]);

    expect(applyResults([false, true, null]).missedQueueEntry).toEqual(missedQueueEntry);
  });

  it('records the attempt count and the last result', () => {
    expect(applyResults([true, false])).toMatchObject({
      attemptCount: 2,
      lastIsCorrect: false,
      lastAnsweredAt: ANSWERED_AT + 1,
    });
  });
});

describe('projectAttempts', () => {
  it('applies attempts in the order of answeredAt', () => {
    const attempts = buildAttempts([false, true]).reverse();

    expect(projectAttempts(attempts)).toEqual([applyResults([false, true])]);
  });

  it('gives one result for simultaneous attempts in any order', () => {
    const [first, second] = buildAttempts([false, true]).map((attempt) => ({
      ...attempt,
      answeredAt: ANSWERED_AT,
    }));

    expect(projectAttempts([first, second])).toEqual(projectAttempts([second, first]));
  });

  it('projects each exercise separately', () => {
    const attempts = [...buildAttempts([false, true], 'a'), ...buildAttempts([true], 'b')];

    expect(projectAttempts(attempts)).toMatchObject([
      { id: 'a', attemptCount: 2 },
      { id: 'b', attemptCount: 1 },
    ]);
  });
});
