import { clampValue } from '../numbers/clampValue';
import type { Box, MapGeometry, Point, Size } from './mapTypes';

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(first[0] - second[0], first[1] - second[1]);
}

/** Returns the lines or rings of `geometry`. A point is a line with one vertex. */
export function listLines(geometry: MapGeometry): Point[][] {
  if (geometry.type === 'Point') return [[geometry.coordinates]];
  return geometry.type === 'MultiPolygon' ? geometry.coordinates.flat() : geometry.coordinates;
}

export function transformGeometry(
  geometry: MapGeometry,
  transformPoint: (point: Point) => Point,
): MapGeometry {
  const transformLines = (lines: Point[][]): Point[][] =>
    lines.map((line) => line.map(transformPoint));
  switch (geometry.type) {
    case 'Point':
      return { ...geometry, coordinates: transformPoint(geometry.coordinates) };
    case 'MultiLineString':
      return { ...geometry, coordinates: transformLines(geometry.coordinates) };
    case 'MultiPolygon':
      return { ...geometry, coordinates: geometry.coordinates.map(transformLines) };
  }
}

export function getBox(points: readonly Point[]): Box {
  const xValues = points.map((point) => point[0]);
  const yValues = points.map((point) => point[1]);
  return [Math.min(...xValues), Math.min(...yValues), Math.max(...xValues), Math.max(...yValues)];
}

/** Returns the box of a size around a centre. */
export function createBox([x, y]: Point, { width, height }: Size): Box {
  return [x - width / 2, y - height / 2, x + width / 2, y + height / 2];
}

/** Returns the minimum and the maximum corner. */
export function listCorners([left, top, right, bottom]: Box): Point[] {
  return [
    [left, top],
    [right, bottom],
  ];
}

export function getBoxCenter([left, top, right, bottom]: Box): Point {
  return [(left + right) / 2, (top + bottom) / 2];
}

export function areBoxesOverlapping(first: Box, second: Box): boolean {
  return (
    first[0] <= second[2] && second[0] <= first[2] && first[1] <= second[3] && second[1] <= first[3]
  );
}

export function isInBox([x, y]: Point, box: Box, margin = 0): boolean {
  return areBoxesOverlapping([x - margin, y - margin, x + margin, y + margin], box);
}

/** Applies the even-odd rule, so a point in a hole is outside. */
export function isInArea([x, y]: Point, geometry: MapGeometry): boolean {
  if (geometry.type !== 'MultiPolygon') return false;
  let crossingCount = 0;
  for (const ring of listLines(geometry)) {
    ring.forEach((end, index) => {
      const start = ring[index - 1] ?? end;
      if (start[1] > y === end[1] > y) return;
      const crossingX = start[0] + ((y - start[1]) / (end[1] - start[1])) * (end[0] - start[0]);
      if (crossingX > x) crossingCount += 1;
    });
  }
  return crossingCount % 2 === 1;
}

function projectOntoSegment(point: Point, start: Point, end: Point): Point {
  const deltaX = end[0] - start[0];
  const deltaY = end[1] - start[1];
  const squaredLength = deltaX ** 2 + deltaY ** 2;
  if (squaredLength === 0) return start;
  const dotProduct = (point[0] - start[0]) * deltaX + (point[1] - start[1]) * deltaY;
  const ratio = clampValue(dotProduct / squaredLength, 0, 1);
  return [start[0] + ratio * deltaX, start[1] + ratio * deltaY];
}

/** Returns the point of `geometry` that is nearest to `point`: `point` itself inside an area. */
export function findNearestPoint(point: Point, geometry: MapGeometry): Point {
  if (isInArea(point, geometry)) return point;
  let nearest = { point, distance: Infinity };
  for (const line of listLines(geometry)) {
    line.forEach((end, index) => {
      const candidate = projectOntoSegment(point, line[index - 1] ?? end, end);
      const distance = getDistance(point, candidate);
      if (distance < nearest.distance) nearest = { point: candidate, distance };
    });
  }
  return nearest.point;
}

export function getDistanceToGeometry(point: Point, geometry: MapGeometry): number {
  return getDistance(point, findNearestPoint(point, geometry));
}
