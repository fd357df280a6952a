import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { FeatureCollection, Polygon } from 'geojson';
import polygonClipping, { type MultiPolygon } from 'polygon-clipping';
import { read as readShapefile } from 'shapefile';

import type { Box, Point } from '@/domain/geography/mapTypes';

import { buildRelief } from './buildRelief';
import { buildRivers } from './buildRivers';
import { buildTerritories, type City, readTerritories } from './buildTerritories';
import { createFeatureId, createFeatures, type FeatureDraft } from './createFeatures';
import {
  clipToBox,
  createRectangle,
  findLargestPolygon,
  simplifyArea,
  simplifyLine,
} from './shapes';
import { CONTENT_DIRECTORY } from './sourceFiles';
import { listBorders, mergeCountries, type World } from './world';

const ROMANIA_TOLERANCE_DEGREES = 0.003;
const EUROPE_TOLERANCE_DEGREES = 0.025;
const OUTER_LAND_TOLERANCE_DEGREES = 0.12;
const COORDINATE_DECIMAL_COUNT = 3;

/** Larger than Romania, so that a tall or a wide screen shows no cut edge. */
const ROMANIA_LAND_BOX: Box = [12, 37, 38, 55];
const BLACK_SEA_BOX: Box = [27.4, 41.3, 38, 47.4];
/** A state's islands outside this box count as outer land. */
const EUROPE_STATES_BOX: Box = [-25, 34, 70, 72];
/** Selects the land masses around Europe: Greenland is one, the Americas are not. */
const OUTER_LAND_BOX: Box = [-32, 25, 80, 84];

function readJson<Value>(sourceDirectory: string, fileName: string): Value {
  return JSON.parse(readFileSync(path.join(sourceDirectory, fileName), 'utf8'));
}

function roundNumber(_key: string, value: unknown): unknown {
  return typeof value === 'number' ? Number(value.toFixed(COORDINATE_DECIMAL_COUNT)) : value;
}

/** Writes one feature per line, so that a diff shows which features changed. */
function writeLayer(name: string, drafts: FeatureDraft[]): void {
  const lines = createFeatures(drafts).map((feature) => JSON.stringify(feature, roundNumber));
  const text = `{"type":"FeatureCollection","features":[\n${lines.join(',\n')}\n]}\n`;
  writeFileSync(path.join(CONTENT_DIRECTORY, `${name}.geojson`), text);
  console.log(`${name}.geojson: ${drafts.length} features, ${Buffer.byteLength(text)} bytes`);
}

function writeLand(
  name: string,
  polygons: MultiPolygon,
  borders: Point[][],
  toleranceDegrees: number,
): void {
  const coordinates = borders.map((line) => simplifyLine(line, toleranceDegrees));
  writeLayer(name, [
    {
      kind: 'land',
      name: 'Uscat',
      description: '',
      geometry: simplifyArea(polygons, toleranceDegrees),
    },
    {
      kind: 'border',
      name: 'Granițe',
      description: '',
      geometry: { type: 'MultiLineString', coordinates },
    },
  ]);
}

function writeRomania(
  sourceCounties: FeatureCollection<Polygon>,
  world: World,
  cities: City[],
): void {
  const listPolygons = (codes: string[]): MultiPolygon =>
    sourceCounties.features
      .filter(({ properties }) => codes.includes(properties?.postal))
      .map(({ geometry }) => geometry.coordinates as Point[][]);
  const { areas, points } = buildTerritories(
    'counties',
    (codes) => simplifyArea(listPolygons(codes), ROMANIA_TOLERANCE_DEGREES),
    cities,
  );
  writeLayer('counties', areas);
  writeLayer('seats', points);

  const countyCodes = readTerritories('counties').flatMap(({ codes }) => codes);
  const romania = polygonClipping.union(listPolygons(countyCodes));
  writeLayer('relief', buildRelief(romania));

  // The two sources differ in detail, so the sea is cut to the counties' own coast.
  const otherCountries = mergeCountries(world, ROMANIA_LAND_BOX, (code) => code !== 'ROU');
  const waters = polygonClipping.difference(
    createRectangle(BLACK_SEA_BOX),
    otherCountries,
    romania,
  );
  const blackSea = findLargestPolygon(waters);
  const allCountries = mergeCountries(world, ROMANIA_LAND_BOX, () => true);
  const land = polygonClipping.difference(clipToBox(allCountries, ROMANIA_LAND_BOX), blackSea);
  writeLand(
    'romania-land',
    land,
    listBorders(world, ROMANIA_LAND_BOX, ['ROU']),
    ROMANIA_TOLERANCE_DEGREES,
  );
}

function writeEurope(world: World, cities: City[]): void {
  const mergeStates = (codes: string[]): MultiPolygon =>
    mergeCountries(world, EUROPE_STATES_BOX, (code) => codes.includes(code));
  const { areas, points } = buildTerritories(
    'states',
    (codes) => simplifyArea(mergeStates(codes), EUROPE_TOLERANCE_DEGREES),
    cities,
  );
  writeLayer('states', areas);
  writeLayer('capitals', points);

  const stateCodes = readTerritories('states').flatMap(({ codes }) => codes);
  const allLand = mergeCountries(world, OUTER_LAND_BOX, () => true);
  const outerLand = polygonClipping.difference(allLand, mergeStates(stateCodes));
  writeLand(
    'europe-land',
    outerLand,
    listBorders(world, OUTER_LAND_BOX, stateCodes),
    OUTER_LAND_TOLERANCE_DEGREES,
  );
}

async function buildMaps(sourceDirectory: string | undefined): Promise<void> {
  if (sourceDirectory === undefined) {
    throw new Error('Usage: npm run geography:maps -- <sourceDirectory>');
  }
  const world = readJson<World>(sourceDirectory, '50m.json');
  const cities = readJson<Record<'name' | 'lat' | 'lng', string>[]>(
    sourceDirectory,
    'cities.json',
  ).map(({ name, lat, lng }): City => ({
    id: createFeatureId(name),
    point: [Number(lng), Number(lat)],
  }));
  writeRomania(readJson(sourceDirectory, 'rou.json'), world, cities);
  writeEurope(world, cities);

  const riversPath = path.join(sourceDirectory, 'ne_10m_rivers_lake_centerlines.shp');
  const { features } = await readShapefile(riversPath, undefined, { encoding: 'utf-8' });
  writeLayer('rivers', buildRivers('rivers', features, ROMANIA_TOLERANCE_DEGREES));
  writeLayer('europe-rivers', buildRivers('europe-rivers', features, EUROPE_TOLERANCE_DEGREES));
}

void buildMaps(process.argv[2]);
