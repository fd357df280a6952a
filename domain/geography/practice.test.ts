import { listMapQuestions } from '@/services/geography/maps';
import { CLIMOGRAM_QUESTIONS } from '@/services/geography/stations';

import { getLayerMastery, pickRound } from './practice';

const COUNTY_QUESTIONS = listMapQuestions('counties', 'name');

function buildProgress(resultsById) {
  return new Map(
    Object.entries(resultsById).map(([id, lastIsCorrect]) => [
      id,
      { lastIsCorrect, lastAnsweredAt: 1 },
    ]),
  );
}

it('starts a round with a missed question', () => {
  const round = pickRound(COUNTY_QUESTIONS, buildProgress({ 'map:counties:olt:name': false }));

  expect(round[0].id).toBe('map:counties:olt:name');
});

it('asks new questions before repeating right answers', () => {
  const firstRound = pickRound(COUNTY_QUESTIONS, new Map());
  const progress = buildProgress(Object.fromEntries(firstRound.map(({ id }) => [id, true])));

  const secondRound = pickRound(COUNTY_QUESTIONS, progress);

  expect(new Set([...firstRound, ...secondRound]).size).toBe(20);
});

it('asks ten different topics in a climogram round', () => {
  const round = pickRound(CLIMOGRAM_QUESTIONS, new Map());

  expect(new Set(round.map(({ topic }) => topic)).size).toBe(10);
});

it.each([
  [{}, 0],
  [{ 'map:counties:olt:name': true }, 1],
  [{ 'map:counties:olt:name': true, 'map:counties:olt:locate': false }, 0],
  [{ 'map:rivers:olt:name': true }, 0],
])('after %j counts %d mastered counties', (resultsById, expectedCount) => {
  expect(getLayerMastery('counties', ['olt'], buildProgress(resultsById)).masteredCount).toBe(
    expectedCount,
  );
});
