import { formatQuantity, getRange, getSum } from './climate';
import { CLIMATE_TYPES, ROMANIAN_LOCATIONS } from './climateTypes';
import { createClimogramQuestionId } from './questionIds';
import type { ClimogramQuestion, Station } from './questionTypes';
import {
  formatRangeCalculation,
  listReadingQuestions,
  type QuestionDraft,
  TEMPERATURE_TOLERANCE_C,
} from './readingQuestions';

/** Comparing two ranges takes four readings. */
const MIN_RANGE_DIFFERENCE_C = 4 * TEMPERATURE_TOLERANCE_C;
const MIN_PRECIPITATION_RATIO = 1.3;

/** Pairs of contrasting stations, which together include every station. */
const COMPARED_STATION_IDS = [
  ['bucuresti-baneasa', 'brest'],
  ['constanta', 'bergen'],
  ['sulina', 'ocna-sugatag'],
  ['iasi', 'valentia'],
  ['sevilla', 'suceava'],
  ['reykjavik', 'botosani'],
  ['varful-omu', 'galati'],
  ['buzau', 'ceahlau-toaca'],
  ['larnaca', 'cluj-napoca'],
  ['sibiu', 'marsilia-marignane'],
  ['timisoara', 'madrid'],
  ['drobeta-turnu-severin', 'praga-ruzyne'],
  ['vardo', 'craiova'],
  ['astrahan', 'ramnicu-valcea'],
  ['londra-heathrow', 'moscova'],
  ['berlin-dahlem', 'kiev'],
  ['viena', 'valentia'],
  ['brest', 'miercurea-ciuc'],
];

function formatStationName({ name, country }: Station): string {
  return `${name} (${country})`;
}

function formatFigures({ monthlyTempC, monthlyPrecipMm }: Station): string {
  const min = formatQuantity(Math.min(...monthlyTempC), '°C');
  const max = formatQuantity(Math.max(...monthlyTempC), '°C');
  const total = formatQuantity(Math.round(getSum(monthlyPrecipMm)), 'mm');
  return `Mediile lunare sunt între ${min} și ${max}, iar într-un an cad ${total}.`;
}

function listClimateTypeQuestions(station: Station): QuestionDraft[] {
  return CLIMATE_TYPES.filter(({ stationIds }) => stationIds.includes(station.id)).map(
    ({ name, reason }) => ({
      topic: 'climate-type',
      isNameHidden: true,
      prompt: 'Ce tip de climat arată diagrama?',
      answer: {
        kind: 'choice',
        options: CLIMATE_TYPES.map((climateType) => climateType.name),
        acceptedOptions: [name],
      },
      explanation: `${name}. ${reason} ${formatFigures(station)}`,
    }),
  );
}

/** Each wrong option is a station of another group, so that the chart rules it out. */
function listLocationQuestions(
  station: Station,
  getStation: (id: string) => Station,
): QuestionDraft[] {
  return [CLIMATE_TYPES, ROMANIAN_LOCATIONS].flatMap((groups) => {
    const ownGroup = groups.find(({ stationIds }) => stationIds.includes(station.id));
    if (!ownGroup) return [];
    const index = ownGroup.stationIds.indexOf(station.id);
    const options = groups
      .flatMap(({ stationIds }) => stationIds[index % stationIds.length] ?? [])
      .map((id) => formatStationName(getStation(id)));
    return {
      topic: 'location',
      isNameHidden: true,
      prompt: 'La care dintre aceste stații au fost măsurate valorile?',
      answer: { kind: 'choice', options, acceptedOptions: [formatStationName(station)] },
      explanation: `${station.name}. ${ownGroup.reason} ${formatFigures(station)}`,
    };
  });
}

function createComparisonAnswer(pair: Station[], values: number[]): QuestionDraft['answer'] {
  const options = pair.map(({ name }) => name);
  const acceptedOptions = options.filter((_name, index) => values[index] === Math.max(...values));
  return { kind: 'choice', options, acceptedOptions };
}

/** Asks only about differences that are plain on the two charts. */
function listComparisonQuestions(pair: Station[]): QuestionDraft[] {
  const ranges = pair.map(({ monthlyTempC }) => getRange(monthlyTempC));
  const totals = pair.map(({ monthlyPrecipMm }) => getSum(monthlyPrecipMm));
  const describePair = (formatValue: (station: Station) => string): string =>
    pair.map((station) => `${station.name}: ${formatValue(station)}.`).join('\n');
  const drafts: QuestionDraft[] = [];

  if (getRange(ranges) >= MIN_RANGE_DIFFERENCE_C) {
    drafts.push({
      topic: 'larger-range',
      prompt: 'Care stație are amplitudinea termică medie anuală mai mare?',
      answer: createComparisonAnswer(pair, ranges),
      explanation: describePair(({ monthlyTempC }) => formatRangeCalculation(monthlyTempC, '°C')),
    });
  }
  if (Math.max(...totals) / Math.min(...totals) >= MIN_PRECIPITATION_RATIO) {
    drafts.push({
      topic: 'wetter',
      prompt: 'La care stație cad mai multe precipitații într-un an?',
      answer: createComparisonAnswer(pair, totals),
      explanation: describePair(
        ({ monthlyPrecipMm }) =>
          `cele 12 luni însumează ${formatQuantity(getSum(monthlyPrecipMm), 'mm')}`,
      ),
    });
  }
  return drafts;
}

function createQuestions(stations: Station[], drafts: QuestionDraft[]): ClimogramQuestion[] {
  const stationIds = stations.map(({ id }) => id);
  return drafts.map((draft) => ({
    ...draft,
    type: 'climogram',
    id: createClimogramQuestionId(stationIds, draft.topic),
    stations,
  }));
}

export function listClimogramQuestions(stations: readonly Station[]): ClimogramQuestion[] {
  function getStation(stationId: string): Station {
    const station = stations.find(({ id }) => id === stationId);
    if (!station) throw new RangeError(`stationId ${stationId} is not in stations`);
    return station;
  }

  const singleStationQuestions = stations.flatMap((station) =>
    createQuestions(
      [station],
      [
        ...listReadingQuestions(station),
        ...listClimateTypeQuestions(station),
        ...listLocationQuestions(station, getStation),
      ],
    ),
  );
  const comparisonQuestions = COMPARED_STATION_IDS.map((ids) => ids.map(getStation)).flatMap(
    (pair) => createQuestions(pair, listComparisonQuestions(pair)),
  );
  return [...singleStationQuestions, ...comparisonQuestions];
}
