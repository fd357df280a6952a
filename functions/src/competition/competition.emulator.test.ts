import { randomUUID } from 'node:crypto';

import { getCalendarWeek } from '@/domain/competition/weekCalendar';
import { callHandler, createTestServerServices } from '@/test/emulator/testServer';

import { deleteAccount } from '../account/deleteAccount';
import { exportAccountData } from '../account/exportAccountData';
import { getEntries } from './entries';
import { getCompetitionWeek } from './getCompetitionWeek';
import { loadQuiz } from './loadQuiz';
import { submitCompetitionAnswers } from './submitCompetitionAnswers';

const WEEK = getCalendarWeek(Date.parse('2027-02-17'));

let services: ReturnType<typeof createTestServerServices>;

beforeEach(() => {
  services = createTestServerServices();
  services.clock.setNowMs(WEEK.startsAt);
});

async function submitQuiz(
  uid: string,
  { week = WEEK, correctCount = 10, inputOverrides = {} } = {},
) {
  const quiz = await loadQuiz(services.firestore, week);
  const answers = Object.fromEntries(
    quiz.map(({ id, answer, distractors }, index) => [
      id,
      index < correctCount ? answer : distractors[0].text,
    ]),
  );
  const input = { weekId: week.weekId, nickname: uid, answers, ...inputOverrides };
  return callHandler(submitCompetitionAnswers, services, { uid, input });
}

function fetchWeek(uid: string | undefined, period = 'current') {
  return callHandler(getCompetitionWeek, services, { uid, input: { period } });
}

async function listEntries() {
  const { docs } = await getEntries(services.firestore, WEEK.weekId).get();
  return docs.map((entry) => entry.data());
}

describe('a submission', () => {
  it('scores one point for each correct answer', async () => {
    expect(await submitQuiz('ana', { correctCount: 7 })).toMatchObject({ score: 7 });
  });

  it('is stored once when a student sends two simultaneously', async () => {
    const responses = await Promise.all([
      submitQuiz('ana', { correctCount: 3 }),
      submitQuiz('ana', { correctCount: 9 }),
    ]);

    expect(responses[1]).toEqual(responses[0]);
    expect(await listEntries()).toEqual([responses[0]]);
  });

  it.each([
    ['an email address as nickname', { nickname: 'ana@example.com' }, 'invalidNickname'],
    ['an obscene nickname', { nickname: 'Muie Bac' }, 'invalidNickname'],
    ['an unknown question', { answers: { unknown: '?' } }, 'unknownOption'],
    ['a future weekId', { weekId: '2027-W08' }, 'weekClosed'],
  ])('is refused with %s', async (_description, inputOverrides, refusalCode) => {
    await expect(submitQuiz('ana', { inputOverrides })).rejects.toMatchObject({ refusalCode });
  });

  it('is refused with an unknown option', async () => {
    const [{ id }] = await loadQuiz(services.firestore, WEEK);

    const result = submitQuiz('ana', { inputOverrides: { answers: { [id]: '?' } } });

    await expect(result).rejects.toMatchObject({ refusalCode: 'unknownOption' });
  });
});

describe('the week boundary', () => {
  it('accepts answers in the last millisecond of Sunday in Bucharest', async () => {
    services.clock.setNowMs(Date.parse('2027-02-21T23:59:59.999+02:00'));

    expect(await submitQuiz('ana')).toMatchObject({ score: 10 });
  });

  it('refuses answers from Monday 00:00 in Bucharest', async () => {
    services.clock.setNowMs(Date.parse('2027-02-22T00:00:00.000+02:00'));

    await expect(submitQuiz('ana')).rejects.toMatchObject({ refusalCode: 'weekClosed' });
  });

  it('returns the stored entry to a retry after the week closed', async () => {
    const entry = await submitQuiz('ana');
    services.clock.setNowMs(WEEK.endsAt);

    expect(await submitQuiz('ana')).toEqual(entry);
  });

  it('sends no key before the week closes, even after a submission', async () => {
    await submitQuiz('ana');
    services.clock.setNowMs(WEEK.endsAt - 1);

    const { questions, solutions } = await fetchWeek('ana');

    expect(solutions).toEqual([]);
    expect(Object.keys(questions[0])).toEqual(['id', 'prompt', 'options']);
  });

  it('sends the solutions with the chosen options once the week closes', async () => {
    const [{ answer, distractors }] = await loadQuiz(services.firestore, WEEK);
    await submitQuiz('ana', { correctCount: 0 });
    services.clock.setNowMs(WEEK.endsAt);

    const { solutions } = await fetchWeek('ana', 'previous');

    expect(solutions[0]).toMatchObject({ answer, chosenOption: distractors[0].text });
  });
});

describe('the ISO year boundary', () => {
  beforeEach(async () => {
    services.clock.setNowMs(Date.parse('2026-12-31'));
    await submitQuiz('ana', { week: getCalendarWeek(Date.parse('2026-12-31')) });
  });

  it.each([
    ['2027-01-03', 'current', '2026-W53', 1],
    ['2027-01-04', 'previous', '2026-W53', 1],
    ['2027-01-04', 'current', '2027-W01', 0],
  ])('on %s the %s week is %s, with entryCount %i', async (date, period, weekId, entryCount) => {
    services.clock.setNowMs(Date.parse(date));

    expect(await fetchWeek('ana', period)).toMatchObject({ weekId, ranking: { entryCount } });
  });
});

describe('the ranking', () => {
  it('is refused to a guest', async () => {
    await expect(fetchWeek(undefined)).rejects.toMatchObject({ refusalCode: 'signedOut' });
  });

  it('orders by score, and then by the earlier submission', async () => {
    await submitQuiz('zoe', { correctCount: 8 });
    services.clock.setNowMs(WEEK.startsAt + 1);
    await submitQuiz('ana', { correctCount: 8 });
    await submitQuiz('dan', { correctCount: 9 });

    const { ranking } = await fetchWeek('ana');

    expect(ranking.topEntries.map(({ nickname }) => nickname)).toEqual(['dan', 'zoe', 'ana']);
  });

  it('stores no uid', async () => {
    const uid = randomUUID();

    await submitQuiz(uid, { inputOverrides: { nickname: 'Otilia' } });

    expect(JSON.stringify(await listEntries())).not.toContain(uid);
  });

  it('loses only the entry of a deleted account', async () => {
    await submitQuiz('ana');
    const otherEntry = await submitQuiz('dan');

    await callHandler(deleteAccount, services, { uid: 'ana' });

    expect(await listEntries()).toEqual([otherEntry]);
  });

  it('adds the own entry to the data export', async () => {
    const entry = await submitQuiz('ana');

    const { documents } = await callHandler(exportAccountData, services, { uid: 'ana' });

    expect(documents[`competitions/${WEEK.weekId}/entries/${entry.entryId}`]).toEqual(entry);
  });
});
