import { formatNumber, formatQuantity, getRange, getSum, MONTH_NAMES } from './climate';
import { getPrecipitationStepMm } from './climogramAxes';
import type { ClimogramQuestion, NumberAnswer, Station } from './questionTypes';

export type QuestionDraft = Omit<ClimogramQuestion, 'type' | 'id' | 'stations'>;

/** How far one reading of a phone-sized chart may be from the data. */
export const TEMPERATURE_TOLERANCE_C = 1;
const PRECIPITATION_TOLERANCE_STEPS = 0.25;
/** Months within this share of the tolerance of an extreme look equal to it. */
const MONTH_TOLERANCE_RATIO = 0.5;
const ANNUAL_TOLERANCE_RATIO = 0.1;

type Series = Pick<NumberAnswer, 'unit' | 'tolerance'> & { values: number[] };

/** `name` is a feminine noun phrase, such as "cea mai mare temperatură medie lunară". */
type Extreme = { topic: string; name: string; series: Series; value: number };

function listExtremeQuestions({ topic, name, series, value }: Extreme): QuestionDraft[] {
  const { values, unit, tolerance } = series;
  const listMonths = (maxDifference: number): string[] =>
    MONTH_NAMES.filter((_name, index) => Math.abs((values[index] ?? NaN) - value) <= maxDifference);
  const exactMonths = listMonths(0);
  const acceptedMonths = listMonths(tolerance * MONTH_TOLERANCE_RATIO);
  const closeMonths = acceptedMonths.filter((month) => !exactMonths.includes(month));
  const explanation = `În ${exactMonths.join(' și ')} se înregistrează ${name}: ${formatQuantity(value, unit)}.`;
  const closeMonthsNote =
    closeMonths.length > 0
      ? ` Cu valori aproape egale, se acceptă și: ${closeMonths.join(', ')}.`
      : '';

  return [
    {
      topic: `${topic}-month`,
      prompt: `În ce lună se înregistrează ${name}?`,
      answer: { kind: 'month', options: MONTH_NAMES, acceptedOptions: acceptedMonths },
      explanation: explanation + closeMonthsNote,
    },
    {
      topic,
      prompt: `Care este ${name}?`,
      answer: { kind: 'number', value, tolerance, unit },
      explanation,
    },
  ];
}

export function formatRangeCalculation(values: number[], unit: string): string {
  const min = Math.min(...values);
  const subtrahend = min < 0 ? `(${formatNumber(min)})` : formatNumber(min);
  return `${formatNumber(Math.max(...values))} − ${subtrahend} = ${formatQuantity(getRange(values), unit)}`;
}

function createRangeQuestion(topic: string, prompt: string, series: Series): QuestionDraft {
  const { values, unit, tolerance } = series;
  return {
    topic,
    prompt,
    // Each of the two readings can be off by the tolerance.
    answer: { kind: 'number', value: getRange(values), tolerance: 2 * tolerance, unit },
    explanation: `Din valoarea lunară maximă o scazi pe cea minimă: ${formatRangeCalculation(values, unit)}.`,
  };
}

function createAnnualPrecipitationQuestion({ monthlyPrecipMm }: Station): QuestionDraft {
  const value = getSum(monthlyPrecipMm);
  const tolerance = Math.round(value * ANNUAL_TOLERANCE_RATIO);
  return {
    topic: 'annual-precipitation',
    prompt: 'Estimează cantitatea medie anuală de precipitații.',
    answer: { kind: 'number', value, tolerance, unit: 'mm' },
    explanation: `Aduni cele 12 coloane: ${monthlyPrecipMm.map(formatNumber).join(' + ')} = ${formatQuantity(value, 'mm')}.`,
  };
}

/** Returns the questions that are answered by reading one station's chart. */
export function listReadingQuestions(station: Station): QuestionDraft[] {
  const temperature: Series = {
    values: station.monthlyTempC,
    unit: '°C',
    tolerance: TEMPERATURE_TOLERANCE_C,
  };
  const precipitation: Series = {
    values: station.monthlyPrecipMm,
    unit: 'mm',
    tolerance: getPrecipitationStepMm([station]) * PRECIPITATION_TOLERANCE_STEPS,
  };
  const extremes = [
    { topic: 'temperature', name: 'temperatură medie lunară', series: temperature },
    {
      topic: 'precipitation',
      name: 'cantitate medie lunară de precipitații',
      series: precipitation,
    },
  ].flatMap(({ topic, name, series }): Extreme[] => [
    {
      topic: `max-${topic}`,
      name: `cea mai mare ${name}`,
      series,
      value: Math.max(...series.values),
    },
    {
      topic: `min-${topic}`,
      name: `cea mai mică ${name}`,
      series,
      value: Math.min(...series.values),
    },
  ]);

  return [
    ...extremes.flatMap(listExtremeQuestions),
    createRangeQuestion(
      'temperature-range',
      'Calculează amplitudinea termică medie anuală.',
      temperature,
    ),
    createRangeQuestion(
      'precipitation-range',
      'Calculează diferența de precipitații dintre luna cea mai ploioasă și luna cea mai secetoasă.',
      precipitation,
    ),
    createAnnualPrecipitationQuestion(station),
  ];
}
