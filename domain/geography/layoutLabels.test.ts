import { getMapScene } from '@/services/geography/maps';

import { layoutLabels } from './layoutLabels';
import { LAYER_IDS } from './mapLayers';
import { FULL_VIEWPORT, MAX_ZOOM } from './viewport';

function listLabeledIds(layerId, viewport, highlightedIds = []) {
  const { features, size } = getMapScene(layerId);
  const frame = { viewSize: { width: 356, height: 400 }, mapSize: size };
  return layoutLabels(features, highlightedIds, viewport, frame).map(({ featureId }) => featureId);
}

it.each(LAYER_IDS)('labels every feature of %s at the highest zoom', (layerId) => {
  const unlabeledFeatures = getMapScene(layerId).features.filter(
    ({ id, anchor: [x, y] }) => !listLabeledIds(layerId, { x, y, zoom: MAX_ZOOM }).includes(id),
  );

  expect(unlabeledFeatures.map(({ id }) => id)).toEqual([]);
});

it("omits a label that could be read as a neighbour's", () => {
  expect(listLabeledIds('capitals', FULL_VIEWPORT)).not.toContain('bratislava');
});

it('labels a highlighted feature even among close neighbours', () => {
  expect(listLabeledIds('capitals', FULL_VIEWPORT, ['bratislava'])).toContain('bratislava');
});
