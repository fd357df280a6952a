import { getMapScene } from '@/services/geography/maps';

import { LAYER_IDS } from './mapLayers';
import { getFeature } from './mapQuestions';
import { pickFeature } from './pickFeature';

/** The whole map on a phone that is 320 wide. */
const PIXELS_PER_UNIT = 0.28;

function pickFeatureAtOffset(layerId, featureId, offsetPx = [0, 0]) {
  const scene = getMapScene(layerId);
  const point = getFeature(scene, featureId).anchor.map(
    (value, axis) => value + offsetPx[axis] / PIXELS_PER_UNIT,
  );
  return pickFeature(scene.features, point, PIXELS_PER_UNIT)?.id;
}

it.each(LAYER_IDS)('can pick every feature of %s without zooming', (layerId) => {
  const featureIds = getMapScene(layerId).features.map(({ id }) => id);

  expect(featureIds.map((id) => pickFeatureAtOffset(layerId, id))).toEqual(featureIds);
});

it('prefers a nearby micro-state to the large state around it', () => {
  expect(pickFeatureAtOffset('states', 'andorra', [0, -9])).toBe('andorra');
});

it('picks a point from half a finger away', () => {
  expect(pickFeatureAtOffset('capitals', 'reykjavik', [20, 0])).toBe('reykjavik');
});

it('picks a river from beside it', () => {
  expect(pickFeatureAtOffset('rivers', 'dunarea', [0, 15])).toBe('dunarea');
});

it('picks nothing far from every feature', () => {
  expect(pickFeatureAtOffset('capitals', 'reykjavik', [0, 40])).toBeUndefined();
});
