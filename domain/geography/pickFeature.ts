import { getDistance, getDistanceToGeometry, isInArea, isInBox } from './geometry';
import type { MapFeature, Point } from './mapTypes';

const FINGER_WIDTH_PX = 44;
/** How far a micro-state's marker reaches into a wide neighbour, and into a narrow one. */
const MARKER_REACH_PX = { wide: 12, narrow: 5 };

function findNearest(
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
  const fingerRadius = FINGER_WIDTH_PX / 2 / pixelsPerUnit;
  const candidates = features.filter(({ box }) => isInBox(point, box, fingerRadius));
  const area = candidates.find(({ geometry }) => isInArea(point, geometry));
  if (!area) {
    const measureDistance = ({ geometry }: MapFeature): number =>
      getDistanceToGeometry(point, geometry);
    return findNearest(candidates, measureDistance, fingerRadius);
  }

  // A full reach would leave nothing of Ilfov around București.
  const isNarrow = (area.box[2] - area.box[0]) * pixelsPerUnit < FINGER_WIDTH_PX;
  const reach = MARKER_REACH_PX[isNarrow ? 'narrow' : 'wide'] / pixelsPerUnit;
  const rivals = [area, ...candidates.filter(({ hasMarker }) => hasMarker)];
  return findNearest(rivals, ({ anchor }) => getDistance(point, anchor), reach) ?? area;
}
