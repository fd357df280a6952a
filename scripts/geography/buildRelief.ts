import polygonClipping, { type MultiPolygon } from 'polygon-clipping';
import { z } from 'zod';

import { LANDFORMS, type Point } from '@/domain/geography/mapTypes';

import { createFeatureId, type FeatureDraft } from './createFeatures';
import { createArea, smoothLine } from './shapes';
import { pointSchema, readSource } from './sourceFiles';

const reliefSchema = z.strictObject({
  units: z.array(
    z.strictObject({ name: z.string(), landform: z.enum(LANDFORMS), description: z.string() }),
  ),
  junctions: z.record(z.string(), pointSchema),
  boundaries: z.array(
    z.strictObject({
      unitIds: z.array(z.string()).min(1).max(2),
      ends: z.tuple([z.string(), z.string()]),
      via: z.array(pointSchema).default([]),
    }),
  ),
});

type Edge = { ends: [string, string]; line: Point[] };

/** Chains `edges` at their junctions. A unit in several pieces yields several rings. */
function joinEdges([firstEdge, ...otherEdges]: Edge[]): Point[][] {
  if (!firstEdge) return [];
  const remainingEdges = new Set(otherEdges);
  const ring = [...firstEdge.line];
  let junctionName = firstEdge.ends[1];

  while (junctionName !== firstEdge.ends[0]) {
    const edge = [...remainingEdges].find(({ ends }) => ends.includes(junctionName));
    if (!edge) throw new Error(`No boundary continues from junction ${junctionName}`);
    const isForward = edge.ends[0] === junctionName;
    ring.push(...(isForward ? edge.line : [...edge.line].reverse()));
    junctionName = isForward ? edge.ends[1] : edge.ends[0];
    remainingEdges.delete(edge);
  }
  return [ring, ...joinEdges([...remainingEdges])];
}

export function buildRelief(romania: MultiPolygon): FeatureDraft[] {
  const { units, junctions, boundaries } = readSource('relief', reliefSchema);

  const edges = boundaries.map(({ unitIds, ends, via }) => {
    const [start, end] = ends.map((junctionName) => junctions[junctionName]);
    if (!start || !end) throw new Error(`ends must name junctions, received ${ends.join(', ')}`);
    const line = [start, ...via, end];
    return { unitIds, ends, line: unitIds.length === 1 ? line : smoothLine(line) };
  });

  return units.map((unit) => {
    const unitEdges = edges.filter(({ unitIds }) => unitIds.includes(createFeatureId(unit.name)));
    const polygons = joinEdges(unitEdges).map((ring) => [ring]);
    const geometry = createArea(polygonClipping.intersection(polygons, romania));
    return { kind: 'relief', ...unit, geometry };
  });
}
