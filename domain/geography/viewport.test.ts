import { getMapScene } from '@/services/geography/maps';

import { isInBox } from './geometry';
import { LAYER_IDS } from './mapLayers';
import {
  FULL_VIEWPORT,
  getFocusViewport,
  getMapPoint,
  MAX_ZOOM,
  panViewport,
  zoomViewport,
} from './viewport';

const FRAME = { viewSize: { width: 400, height: 300 }, mapSize: { width: 800, height: 600 } };

it('keeps the pinched point under the fingers', () => {
  const pivot = getMapPoint([300, 100], FULL_VIEWPORT, FRAME);

  const viewport = zoomViewport(FULL_VIEWPORT, 2, pivot, FRAME);

  expect(getMapPoint([300, 100], viewport, FRAME)).toEqual(pivot);
});

it.each([
  [0.1, 1],
  [100, MAX_ZOOM],
])('limits a zoom by %d to %d', (factor, expectedZoom) => {
  expect(zoomViewport(FULL_VIEWPORT, factor, [0, 0], FRAME).zoom).toBe(expectedZoom);
});

it("stops a pan at the map's edge", () => {
  const viewport = panViewport({ x: 0, y: 0, zoom: 2 }, [5000, 5000], FRAME);

  expect(getMapPoint([0, 0], viewport, FRAME)).toEqual([-400, -300]);
});

it.each(LAYER_IDS)('keeps a focused feature of %s in view', (layerId) => {
  const scene = getMapScene(layerId);
  const frame = { ...FRAME, mapSize: scene.size };

  const hiddenFeatures = scene.features.filter((feature) => {
    const viewport = getFocusViewport(feature, scene, frame.viewSize);
    const visibleBox = [
      ...getMapPoint([0, 0], viewport, frame),
      ...getMapPoint([400, 300], viewport, frame),
    ];
    return !isInBox(feature.anchor, visibleBox);
  });

  expect(hiddenFeatures.map(({ id }) => id)).toEqual([]);
});
