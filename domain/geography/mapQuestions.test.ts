import { getMapScene } from '@/services/geography/maps';

import { LAYER_IDS } from './mapLayers';
import {
  getFeature,
  getFeatureLocation,
  listLocationOptions,
  listNameOptions,
} from './mapQuestions';

it('offers bordering counties as the wrong options', () => {
  const scene = getMapScene('counties');

  const options = listNameOptions(scene, getFeature(scene, 'timis'), 0);

  expect(options.map(({ name }) => name).sort()).toEqual([
    'Arad',
    'Caraș-Severin',
    'Hunedoara',
    'Timiș',
  ]);
});

it.each(LAYER_IDS)('describes four different zones for every feature of %s', (layerId) => {
  const scene = getMapScene(layerId);

  const zoneCounts = scene.features.map((target) => {
    const options = listLocationOptions(scene, target, 0);
    return new Set(options.map((option) => getFeatureLocation(scene, option, options).zone)).size;
  });

  expect(new Set(zoneCounts)).toEqual(new Set([4]));
});

it.each([
  ['counties', 'satu-mare', 'northWest'],
  ['counties', 'brasov', 'center'],
  ['counties', 'constanta', 'southEast'],
  ['states', 'portugalia', 'southWest'],
  ['states', 'franta', 'west'],
  ['states', 'austria', 'center'],
  ['states', 'ucraina', 'east'],
  ['states', 'suedia', 'north'],
])('locates %s %s in the zone %s', (layerId, featureId, expectedZone) => {
  const scene = getMapScene(layerId);

  expect(getFeatureLocation(scene, getFeature(scene, featureId), []).zone).toBe(expectedZone);
});
