import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'yaml';

import { isInArea } from '@/domain/geography/geometry';
import { LAYER_IDS } from '@/domain/geography/mapLayers';
import { readFeatures } from '@/services/geography/maps';

import { readTerritories } from './buildTerritories';
import { getDistanceKm } from './shapes';

const CHECKPOINTS = parse(readFileSync(path.join(__dirname, 'fixtures/checkpoints.yaml'), 'utf8'));
const GRID_STEP_DEGREES = 0.07;

function getGeometry(layerId, name) {
  return readFeatures(layerId).find(({ properties }) => properties.name === name).geometry;
}

function listDistantCheckpoints(layerId, name, maxDistanceKm) {
  return Object.entries(CHECKPOINTS[layerId][name])
    .map(([placeName, point]) => ({
      placeName,
      distanceKm: getDistanceKm(point, getGeometry(layerId, name)),
    }))
    .filter(({ distanceKm }) => distanceKm > maxDistanceKm);
}

function countAreasAt(layerId, point) {
  return readFeatures(layerId).filter(({ geometry }) => isInArea(point, geometry)).length;
}

it.each([
  ['counties', 42],
  ['seats', 41],
  ['rivers', 27],
  ['relief', 22],
])('has the expected number of %s', (layerId, expectedCount) => {
  expect(readFeatures(layerId)).toHaveLength(expectedCount);
});

it.each(LAYER_IDS)('gives each feature of %s its own id', (layerId) => {
  const ids = readFeatures(layerId).map(({ properties }) => properties.id);

  expect(new Set(ids).size).toBe(ids.length);
});

it.each([
  ['seats', 'counties'],
  ['capitals', 'states'],
])('puts all %s within 2 km of their %s', (cityLayerId, areaLayerId) => {
  const distances = readTerritories(areaLayerId)
    .filter(({ city }) => city)
    .map(({ name, city }) => ({
      name,
      distanceKm: getDistanceKm(
        getGeometry(cityLayerId, city.name).coordinates,
        getGeometry(areaLayerId, name),
      ),
    }));

  expect(distances.filter(({ distanceKm }) => distanceKm > 2)).toEqual([]);
});

it.each(Object.keys(CHECKPOINTS.rivers))('draws %s within 10 km of its checkpoints', (name) => {
  expect(listDistantCheckpoints('rivers', name, 10)).toEqual([]);
});

it.each(Object.keys(CHECKPOINTS.relief))('draws %s around its checkpoints', (name) => {
  expect(listDistantCheckpoints('relief', name, 0)).toEqual([]);
});

describe('relief units', () => {
  const gridPoints = Array.from({ length: 140 * 70 }, (_value, index) => [
    20.2003 + (index % 140) * GRID_STEP_DEGREES,
    43.6007 + Math.floor(index / 140) * GRID_STEP_DEGREES,
  ]);

  it('do not overlap', () => {
    expect(gridPoints.filter((point) => countAreasAt('relief', point) > 1)).toEqual([]);
  });

  it('leave no gap beyond the simplification of the national border', () => {
    const gapPoints = gridPoints
      .filter((point) => countAreasAt('relief', point) === 0 && countAreasAt('counties', point) > 0)
      .filter((point) =>
        readFeatures('relief').every(({ geometry }) => getDistanceKm(point, geometry) > 0.4),
      );

    expect(gapPoints).toEqual([]);
  });
});

it('puts Crimea in Ukraine', () => {
  expect(isInArea([34.1, 44.95], getGeometry('states', 'Ucraina'))).toBe(true);
});

it('does not draw the Tisa through Vișeu de Sus', () => {
  expect(getDistanceKm([24.43, 47.71], getGeometry('rivers', 'Tisa'))).toBeGreaterThan(20);
});

it('draws the Bega, and no other river, through Timișoara', () => {
  const { coordinates } = getGeometry('seats', 'Timișoara');

  const rivers = readFeatures('rivers').filter(
    ({ geometry }) => getDistanceKm(coordinates, geometry) < 5,
  );

  expect(rivers.map(({ properties }) => properties.name)).toEqual(['Bega']);
});
