import polylabel from 'polylabel';

import {
  findNearestPoint,
  getBox,
  getBoxCenter,
  getDistance,
  getDistanceToGeometry,
  listLines,
} from '@/domain/geography/geometry';
import type {
  Box,
  FeatureProperties,
  GeoJsonFeature,
  MapGeometry,
  Point,
} from '@/domain/geography/mapTypes';
import { normalizeText } from '@/domain/text/normalizeText';

import { clipToBox, findLargestPolygon, getAreaKm2 } from './shapes';

const NEIGHBOR_COUNT = 5;
const MAX_MARKER_AREA_KM2 = 500;
const ANCHOR_PRECISION_DEGREES = 0.005;
/** Simplification can open a gap of this width between features that touch. */
const CONTACT_DISTANCE_DEGREES = 0.03;
/** Keeps Russia's anchor west of the Urals. */
const ANCHOR_BOX: Box = [-25, 34, 55, 71];

export type FeatureDraft = Pick<FeatureProperties, 'kind' | 'name' | 'description' | 'landform'> & {
  geometry: MapGeometry;
  anchor?: Point;
};

export function createFeatureId(name: string): string {
  return normalizeText(name).replace(/[^a-z]+/g, '-');
}

function findAnchor({ geometry, anchor }: FeatureDraft): Point {
  if (anchor) return findNearestPoint(anchor, geometry);
  if (geometry.type === 'MultiPolygon') {
    const polygon = findLargestPolygon(clipToBox(geometry.coordinates, ANCHOR_BOX));
    return polylabel(polygon, ANCHOR_PRECISION_DEGREES).slice(0, 2) as Point;
  }
  return findNearestPoint(getBoxCenter(getBox(listLines(geometry).flat())), geometry);
}

/** All features that touch get the same gap, so that their anchors decide their order. */
function getGap(first: MapGeometry, second: MapGeometry): number {
  const vertices = listLines(first).flat();
  const gap = Math.min(...vertices.map((vertex) => getDistanceToGeometry(vertex, second)));
  return Math.max(gap, CONTACT_DISTANCE_DEGREES);
}

function needsMarker(geometry: MapGeometry): boolean {
  if (geometry.type !== 'MultiPolygon') return geometry.type === 'Point';
  return getAreaKm2(findLargestPolygon(geometry.coordinates)) < MAX_MARKER_AREA_KM2;
}

/** Adds the properties that are too slow to compute on a phone. */
export function createFeatures(drafts: FeatureDraft[]): GeoJsonFeature[] {
  const features = drafts.map((draft) => ({
    id: createFeatureId(draft.name),
    ...draft,
    anchor: findAnchor(draft),
  }));

  return features.map(({ geometry, ...properties }) => {
    const neighborIds = features
      .filter(({ id }) => id !== properties.id)
      .map((other) => ({
        id: other.id,
        gap: getGap(geometry, other.geometry),
        distance: getDistance(properties.anchor, other.anchor),
      }))
      .sort((first, second) => first.gap - second.gap || first.distance - second.distance)
      .slice(0, NEIGHBOR_COUNT)
      .map(({ id }) => id);
    return {
      type: 'Feature',
      properties: { ...properties, neighborIds, hasMarker: needsMarker(geometry) },
      geometry,
    };
  });
}
