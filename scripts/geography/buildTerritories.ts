import { z } from 'zod';

import type { MapGeometry, Point } from '@/domain/geography/mapTypes';

import { createFeatureId, type FeatureDraft } from './createFeatures';
import { getDistanceKm } from './shapes';
import { readSource } from './sourceFiles';

/** A city on a coast or a border can lie this far outside its generalised polygon. */
const MAX_CITY_OFFSET_KM = 10;

const territorySchema = z.strictObject({
  codes: z.array(z.string()),
  name: z.string(),
  description: z.string().optional(),
  city: z
    .strictObject({
      name: z.string(),
      sourceName: z.string().optional(),
      description: z.string().optional(),
    })
    .optional(),
});

const TERRITORY_TYPES = {
  counties: { kind: 'county', cityKind: 'seat', cityTitle: 'Reședința județului' },
  states: { kind: 'state', cityKind: 'capital', cityTitle: 'Capitala statului' },
} as const;

type TerritoryLayerId = keyof typeof TERRITORY_TYPES;

export type City = { id: string; point: Point };

export function readTerritories(layerId: TerritoryLayerId): z.infer<typeof territorySchema>[] {
  return readSource(layerId, z.array(territorySchema));
}

/** Many places share a name, so the territory selects among them. */
function findCityPoint(cities: City[], name: string, territory: MapGeometry): Point {
  const cityId = createFeatureId(name);
  const matches = cities.filter(
    ({ id, point }) => id === cityId && getDistanceKm(point, territory) <= MAX_CITY_OFFSET_KM,
  );
  const [city] = matches;
  if (!city || matches.length > 1) {
    throw new Error(`City name ${name} must match one place, matched ${JSON.stringify(matches)}`);
  }
  return city.point;
}

/** Returns the counties with their seats, or the states with their capitals. */
export function buildTerritories(
  layerId: TerritoryLayerId,
  getGeometry: (codes: string[]) => MapGeometry,
  cities: City[],
): { areas: FeatureDraft[]; points: FeatureDraft[] } {
  const { kind, cityKind, cityTitle } = TERRITORY_TYPES[layerId];
  const areas: FeatureDraft[] = [];
  const points: FeatureDraft[] = [];

  for (const { codes, name, description, city } of readTerritories(layerId)) {
    const geometry = getGeometry(codes);
    areas.push({
      kind,
      name,
      description: description ?? `${cityTitle} este ${city?.name}.`,
      geometry,
    });
    if (!city) continue;
    const coordinates = findCityPoint(cities, city.sourceName ?? city.name, geometry);
    points.push({
      kind: cityKind,
      name: city.name,
      description: city.description ?? `${cityTitle} ${name}.`,
      geometry: { type: 'Point', coordinates },
    });
  }
  return { areas, points };
}
