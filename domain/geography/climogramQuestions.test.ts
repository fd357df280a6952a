import { CLIMOGRAM_QUESTIONS, STATIONS } from '@/services/geography/stations';

import { isReadingAccepted, parseReading } from './readingAnswers';

function findQuestion(idSuffix) {
  return CLIMOGRAM_QUESTIONS.find(({ id }) => id === `climogram:${idSuffix}`);
}

it.each([
  ['constanta:max-temperature-month', ['iulie', 'august']],
  ['brest:min-temperature-month', ['ianuarie', 'februarie']],
  ['varful-omu:max-precipitation-month', ['iunie', 'iulie']],
  ['moscova:max-temperature-month', ['iulie']],
  ['londra-heathrow:moscova:larger-range', ['Moscova']],
  ['constanta:bergen:wetter', ['Bergen']],
])('accepts for %s exactly %j', (idSuffix, expectedOptions) => {
  expect(findQuestion(idSuffix).answer.acceptedOptions).toEqual(expectedOptions);
});

it('computes the annual range from the extreme months, whichever they are', () => {
  expect(findQuestion('varful-omu:temperature-range').explanation).toContain('7,2 − (−10) = 17,2');
});

it.each([
  [-7.2, false],
  [-7.1, true],
  [-5.1, true],
  [-5, false],
  [6.1, false],
])('grades the reading %d of −6,1 °C as %s', (reading, isExpectedAccepted) => {
  const { answer } = findQuestion('miercurea-ciuc:min-temperature');

  expect(isReadingAccepted(reading, answer)).toBe(isExpectedAccepted);
});

it('offers exactly one right option in every choice', () => {
  const choices = CLIMOGRAM_QUESTIONS.map(({ answer }) => answer).filter(
    ({ kind }) => kind === 'choice',
  );

  const rightOptionCounts = choices.map(
    ({ options, acceptedOptions }) =>
      options.filter((option) => acceptedOptions.includes(option)).length,
  );

  expect(new Set(rightOptionCounts)).toEqual(new Set([1]));
});

it.each(['viena', 'madrid', 'reykjavik', 'iasi'])('asks no climate type for %s', (stationId) => {
  expect(findQuestion(`${stationId}:climate-type`)).toBeUndefined();
});

it('compares every station with another', () => {
  const comparedStations = CLIMOGRAM_QUESTIONS.filter(
    ({ stations }) => stations.length === 2,
  ).flatMap(({ stations }) => stations);

  expect(
    STATIONS.filter((station) => !comparedStations.includes(station)).map(({ id }) => id),
  ).toEqual([]);
});

describe('parseReading', () => {
  it.each([
    ['21,5', '°C', 21.5],
    [' 21.5 °C ', '°C', 21.5],
    ['−3', '°C', -3],
    ['– 3 grade', '°C', -3],
    ['minus 3', '°C', -3],
    ['\u200B22\u00A0de grade Celsius.', '°C', 22],
    ['80MM', 'mm', 80],
    ['2.500 mm', 'mm', 2500],
    ['2 500', 'mm', 2500],
  ])('reads %j', (input, unit, expectedValue) => {
    expect(parseReading(input, unit)).toBe(expectedValue);
  });

  it.each(['', 'iulie', '20-22', '2,500', '80 mm', '1e3'])(
    'rejects %j as a temperature',
    (input) => {
      expect(parseReading(input, '°C')).toBeUndefined();
    },
  );
});
