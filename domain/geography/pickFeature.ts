import { getDistance, getDistanceToGeometry, isInArea, isInBox } from './geometry';
import type { MapFeature, Point } from './mapTypes';

const TOUCH_TARGET_PX = 44;
/** The hit radius of a micro-state's marker inside a wide neighbour, and inside a narrow one. */
const MARKER_HIT_RADIUS_PX = { wide: 12, narrow: 5 };

function findNearestFeature(
  features: readonly MapFeature[],
  measureDistance: (feature: MapFeature) => number,
  maxDistance: number,
): MapFeature | undefined {
  return features
    .map((feature) => ({ feature, distance: measureDistance(feature) }))
    .filter(({ distance }) => distance <= maxDistance)
    .sort((first, second) => first.distance - second.distance)[0]?.feature;
}

/** Returns the feature that a tap at `point`, in map units, most likely meant. */
export function pickFeature(
  features: readonly MapFeature[],
  point: Point,
  pixelsPerUnit: number,
): MapFeature | undefined {
  const touchRadius = TOUCH_TARGET_PX / 2 / pixelsPerUnit;
  const candidates = features.filter(({ box }) => isInBox(point, box, touchRadius));
  const area = candidates.find(({ geometry }) => isInArea(point, geometry));
  if (!area) {
    const measureDistance = ({ geometry }: MapFeature): number =>
      getDistanceToGeometry(point, geometry);
    return findNearestFeature(candidates, measureDistance, touchRadius);
  }

  // The wide hit radius of București would cover all of Ilfov.
  const isNarrow = (area.box[2] - area.box[0]) * pixelsPerUnit < TOUCH_TARGET_PX;
  const hitRadius = MARKER_HIT_RADIUS_PX[isNarrow ? 'narrow' : 'wide'] / pixelsPerUnit;
  const targets = [area, ...candidates.filter(({ hasMarker }) => hasMarker)];
  return findNearestFeature(targets, ({ anchor }) => getDistance(point, anchor), hitRadius) ?? area;
}
