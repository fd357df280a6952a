import type { Feature } from 'geojson';
import { z } from 'zod';

import { findNearestPoint, isInBox } from '@/domain/geography/geometry';
import type { Box, Point } from '@/domain/geography/mapTypes';

import type { FeatureDraft } from './createFeatures';
import { simplifyLine, smoothLine } from './shapes';
import { pointSchema, readSource } from './sourceFiles';

/** Excludes rivers of the same name on other continents. */
const EUROPE_BOX: Box = [-10, 36, 62, 70];

const riverSchema = z.strictObject({
  name: z.string(),
  description: z.string(),
  sourceNames: z.array(z.string()).default([]),
  excludedBox: z.tuple([z.number(), z.number(), z.number(), z.number()]).optional(),
  course: z.array(pointSchema).default([]),
  parent: z.string().optional(),
  anchor: pointSchema.optional(),
});

type River = z.infer<typeof riverSchema>;

function listFeatureLines({ geometry }: Feature): Point[][] {
  if (geometry.type === 'LineString') return [geometry.coordinates as Point[]];
  return geometry.type === 'MultiLineString' ? (geometry.coordinates as Point[][]) : [];
}

function listSourceLines({ sourceNames, excludedBox }: River, sources: Feature[]): Point[][] {
  return sources
    .filter(({ properties }) => sourceNames.includes(properties?.name_en?.replaceAll('\0', '')))
    .flatMap(listFeatureLines)
    .filter((line) => line.every((point) => isInBox(point, EUROPE_BOX)))
    .map((line) => line.filter((point) => !excludedBox || !isInBox(point, excludedBox)));
}

function listDrawnLines({ name, course, parent }: River, earlierRivers: FeatureDraft[]): Point[][] {
  const lastPoint = course.at(-1);
  if (!lastPoint) return [];
  if (parent === undefined) return [smoothLine(course)];

  const parentRiver = earlierRivers.find((river) => river.name === parent);
  if (!parentRiver) throw new Error(`parent ${parent} must be listed before river ${name}`);
  return [smoothLine([...course, findNearestPoint(lastPoint, parentRiver.geometry)])];
}

export function buildRivers(
  layerId: 'rivers' | 'europe-rivers',
  sources: Feature[],
  toleranceDegrees: number,
): FeatureDraft[] {
  const drafts: FeatureDraft[] = [];
  for (const river of readSource(layerId, z.array(riverSchema))) {
    const { name, description, anchor } = river;
    const lines = [...listSourceLines(river, sources), ...listDrawnLines(river, drafts)];
    const coordinates = lines.map((line) => simplifyLine(line, toleranceDegrees));
    const geometry = { type: 'MultiLineString', coordinates } as const;
    drafts.push({ kind: 'river', name, description, anchor, geometry });
  }
  return drafts;
}
