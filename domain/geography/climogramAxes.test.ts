import { STATIONS } from '@/services/geography/stations';

import {
  AXIS_SECTION_COUNT,
  getPlotHeights,
  getPrecipitationStepMm,
  listMonthLabels,
} from './climogramAxes';

it('fits all 34 stations on the axes', () => {
  const fittingStations = STATIONS.filter((station) =>
    Object.values(getPlotHeights(station, getPrecipitationStepMm([station])))
      .flat()
      .every((height) => height >= 0 && height <= AXIS_SECTION_COUNT),
  );

  expect(fittingStations).toHaveLength(34);
});

it.each([
  [210, 'I F M A M I I A S O N D'],
  [250, 'I II III IV V VI VII VIII IX X XI XII'],
])('labels the months of a plot %d wide as %s', (plotWidthPx, expectedLabels) => {
  expect(listMonthLabels(plotWidthPx).join(' ')).toBe(expectedLabels);
});
