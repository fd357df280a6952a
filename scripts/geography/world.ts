import type { MultiPolygon } from 'polygon-clipping';
import { merge, mesh } from 'topojson-client';

import { isInBox } from '@/domain/geography/geometry';
import type { Box, Point } from '@/domain/geography/mapTypes';

import { readTerritories } from './buildTerritories';
import { clipToBox } from './shapes';

/** Larger than Europe, so that a tall or a wide screen shows no cut edge. */
const EUROPE_LAND_BOX: Box = [-75, 5, 125, 84];

type Topology = Parameters<typeof merge>[0];
type Country = Extract<Parameters<typeof merge>[1], unknown[]>[number] & {
  properties: { a3: string };
};

export type World = Topology & {
  objects: { countries: { type: 'GeometryCollection'; geometries: Country[] } };
};

/** Chukotka crosses the antimeridian, which planar clipping would read as a line around the world. */
function unwrapLongitude([longitude, latitude]: Point): Point {
  return [longitude < -160 ? longitude + 360 : longitude, latitude];
}

/** Returns the merged polygons of the matching countries that reach into `box`. */
export function mergeCountries(
  world: World,
  box: Box,
  isIncluded: (code: string) => boolean,
): MultiPolygon {
  const countries: Country[] = world.objects.countries.geometries;
  const includedCountries = countries.filter(({ properties }) => isIncluded(properties.a3));
  const polygons = (merge(world, includedCountries).coordinates as MultiPolygon)
    .filter((polygon) => polygon.flat().some((point) => isInBox(point, box)))
    .map((polygon) => polygon.map((ring) => ring.map(unwrapLongitude)));
  return clipToBox(polygons, EUROPE_LAND_BOX);
}

/** Returns the borders that reach into `box`, except those of `excludedCodes` or within a state. */
export function listBorders(world: World, box: Box, excludedCodes: string[]): Point[][] {
  const states = readTerritories('states');
  const borders = mesh(world, world.objects.countries, (first, second) => {
    const codes = [first, second].map((country) => (country as Country).properties.a3);
    const isWithinState = states.some((state) => codes.every((code) => state.codes.includes(code)));
    return (
      first !== second && !isWithinState && !codes.some((code) => excludedCodes.includes(code))
    );
  });
  return (borders.coordinates as Point[][]).filter((line) =>
    line.some((point) => isInBox(point, box)),
  );
}
