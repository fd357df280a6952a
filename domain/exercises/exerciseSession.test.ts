import { resumeSession, type SessionState, startSession } from './exerciseSession';

const SESSION: SessionState = {
  startedAt: 100,
  exerciseIds: ['a', 'b', 'c'],
  outcomesById: { a: 'correct' },
};

it('starts with only the unattempted exercises', () => {
  expect(startSession([{ id: 'a', lastAnsweredAt: 1 }, { id: 'b' }], 100).exerciseIds).toEqual([
    'b',
  ]);
});

it('starts with every exercise once all were attempted', () => {
  expect(startSession([{ id: 'a', lastAnsweredAt: 1 }], 100).exerciseIds).toEqual(['a']);
});

it('repeats the whole set after a postponed exercise', () => {
  const candidates = [{ id: 'a', lastAnsweredAt: 1 }, { id: 'b' }];

  expect(startSession(candidates, 100, { b: 'skipped' }).exerciseIds).toEqual(['b', 'a']);
});

it('resumes with the earlier outcomes', () => {
  expect(resumeSession(SESSION, [{ id: 'b' }, { id: 'c', lastAnsweredAt: 1 }])).toEqual(SESSION);
});

it('drops a pending exercise that left the set', () => {
  expect(resumeSession(SESSION, [{ id: 'c' }])?.exerciseIds).toEqual(['a', 'c']);
});

it('drops a pending exercise that was answered in another session', () => {
  expect(
    resumeSession(SESSION, [{ id: 'b', lastAnsweredAt: 101 }, { id: 'c' }])?.exerciseIds,
  ).toEqual(['a', 'c']);
});

it('does not resume when nothing is pending', () => {
  expect(resumeSession(SESSION, [{ id: 'a' }])).toBeUndefined();
});
