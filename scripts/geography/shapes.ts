import polygonClipping, { type MultiPolygon } from 'polygon-clipping';
import simplify from 'simplify-js';

import { getDistanceToGeometry, transformGeometry } from '@/domain/geography/geometry';
import type { Box, MapGeometry, Point } from '@/domain/geography/mapTypes';

const KM_PER_DEGREE = 111.2;
const SMOOTHING_PASS_COUNT = 2;
const MIN_RING_VERTEX_COUNT = 4;

export function createArea(coordinates: MultiPolygon): MapGeometry {
  return { type: 'MultiPolygon', coordinates };
}

export function createRectangle([west, south, east, north]: Box): MultiPolygon {
  const ring: Point[] = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
  ];
  return [[ring]];
}

export function clipToBox(polygons: MultiPolygon, box: Box): MultiPolygon {
  return polygonClipping.intersection(polygons, createRectangle(box));
}

/** Converts degrees to kilometres on a plane that is accurate near `referenceLatitude`. */
function convertToKm([longitude, latitude]: Point, referenceLatitude: number): Point {
  const longitudeScale = Math.cos((referenceLatitude * Math.PI) / 180);
  return [longitude * longitudeScale * KM_PER_DEGREE, latitude * KM_PER_DEGREE];
}

export function getDistanceKm(point: Point, geometry: MapGeometry): number {
  const convertPoint = (vertex: Point): Point => convertToKm(vertex, point[1]);
  return getDistanceToGeometry(convertPoint(point), transformGeometry(geometry, convertPoint));
}

/** Returns the area inside the outer ring, by the shoelace formula. */
export function getAreaKm2([outerRing = []]: Point[][]): number {
  const ring = outerRing.map((point) => convertToKm(point, outerRing[0]?.[1] ?? 0));
  const doubledArea = ring.reduce((sum, end, index) => {
    const start = ring[index - 1] ?? end;
    return sum + start[0] * end[1] - end[0] * start[1];
  }, 0);
  return Math.abs(doubledArea) / 2;
}

export function findLargestPolygon(polygons: MultiPolygon): Point[][] {
  return polygons.reduce((largest, polygon) =>
    getAreaKm2(polygon) > getAreaKm2(largest) ? polygon : largest,
  );
}

function interpolatePoints(start: Point, end: Point, ratio: number): Point {
  return [start[0] + (end[0] - start[0]) * ratio, start[1] + (end[1] - start[1]) * ratio];
}

/** Rounds the corners by Chaikin's algorithm, and keeps both ends. */
export function smoothLine(line: Point[], passCount = SMOOTHING_PASS_COUNT): Point[] {
  if (passCount === 0) return line;
  const innerPoints = line.flatMap((start, index) => {
    const end = line[index + 1];
    return end ? [interpolatePoints(start, end, 0.25), interpolatePoints(start, end, 0.75)] : [];
  });
  return smoothLine([...line.slice(0, 1), ...innerPoints, ...line.slice(-1)], passCount - 1);
}

export function simplifyLine(line: Point[], toleranceDegrees: number): Point[] {
  const vertices = line.map(([x, y]) => ({ x, y }));
  return simplify(vertices, toleranceDegrees, true).map(({ x, y }) => [x, y]);
}

/** A ring that would collapse, such as a micro-state, is kept unchanged. */
export function simplifyArea(polygons: MultiPolygon, toleranceDegrees: number): MapGeometry {
  const simplifyRing = (ring: Point[]): Point[] => {
    const simplifiedRing = simplifyLine(ring, toleranceDegrees);
    return simplifiedRing.length < MIN_RING_VERTEX_COUNT ? ring : simplifiedRing;
  };
  return createArea(polygons.map((polygon) => polygon.map(simplifyRing)));
}
