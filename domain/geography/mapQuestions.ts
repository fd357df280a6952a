import { shuffleOptions } from '../exercises/shuffleOptions';
import type { MapFeature, MapScene } from './mapTypes';

const DISTRACTOR_COUNT = 3;
const LANDMARK_COUNT = 2;

const ZONES = {
  start: { start: 'northWest', middle: 'north', end: 'northEast' },
  middle: { start: 'west', middle: 'center', end: 'east' },
  end: { start: 'southWest', middle: 'south', end: 'southEast' },
} as const;

type Band = keyof typeof ZONES;

/** A feature's position in words, for a student who cannot see the map. */
export type FeatureLocation = { zone: (typeof ZONES)[Band][Band]; landmarkNames: string[] };

export function getFeature({ features }: MapScene, featureId: string): MapFeature {
  const feature = features.find(({ id }) => id === featureId);
  if (!feature) throw new RangeError(`featureId ${featureId} is not in the layer`);
  return feature;
}

function listNeighbors(scene: MapScene, feature: MapFeature): MapFeature[] {
  return feature.neighborIds.map((id) => getFeature(scene, id));
}

function getBand(coordinate: number, min: number, max: number): Band {
  if (coordinate < min) return 'start';
  return coordinate > max ? 'end' : 'middle';
}

function getZone({ centralBox }: MapScene, { anchor }: MapFeature): FeatureLocation['zone'] {
  const [left, top, right, bottom] = centralBox;
  return ZONES[getBand(anchor[1], top, bottom)][getBand(anchor[0], left, right)];
}

/** No member of `options` serves as a landmark, since naming it would rule it out. */
export function getFeatureLocation(
  scene: MapScene,
  feature: MapFeature,
  options: readonly MapFeature[],
): FeatureLocation {
  const landmarks = listNeighbors(scene, feature).filter((neighbor) => !options.includes(neighbor));
  return {
    zone: getZone(scene, feature),
    landmarkNames: landmarks.slice(0, LANDMARK_COUNT).map(({ name }) => name),
  };
}

/** Returns `target` and its nearest neighbours, shuffled. */
export function listNameOptions(
  scene: MapScene,
  target: MapFeature,
  attemptCount: number,
): MapFeature[] {
  const distractors = listNeighbors(scene, target).slice(0, DISTRACTOR_COUNT);
  return shuffleOptions([target, ...distractors], target.id, attemptCount);
}

/** Returns `target` and features of three other zones, so that words alone tell them apart. */
export function listLocationOptions(
  scene: MapScene,
  target: MapFeature,
  attemptCount: number,
): MapFeature[] {
  const distantFeatures = scene.features.filter(
    ({ id, neighborIds }) => !target.neighborIds.includes(id) && !neighborIds.includes(target.id),
  );
  const featuresByZone = new Map(
    shuffleOptions(distantFeatures, target.id, attemptCount).map((feature) => [
      getZone(scene, feature),
      feature,
    ]),
  );
  featuresByZone.delete(getZone(scene, target));
  const distractors = [...featuresByZone.values()].slice(0, DISTRACTOR_COUNT);
  return shuffleOptions([target, ...distractors], target.id, attemptCount);
}
