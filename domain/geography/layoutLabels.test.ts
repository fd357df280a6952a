import { getMapScene } from '@/services/geography/maps';

import { areBoxesOverlapping, isInBox, listCorners } from './geometry';
import { layoutLabels } from './layoutLabels';
import { LAYER_IDS } from './mapLayers';
import { getFeature } from './mapQuestions';
import { FULL_VIEWPORT, getPixel, MAX_ZOOM } from './viewport';

/** The map of a phone that is 320 wide. */
const VIEW_SIZE = { width: 286, height: 220 };

function getFrame(layerId) {
  return { viewSize: VIEW_SIZE, mapSize: getMapScene(layerId).size };
}

function listPlainLabels(layerId, viewport) {
  return layoutLabels(getMapScene(layerId).features, [], viewport, getFrame(layerId)).plainLabels;
}

function listLabeledIds(layerId, viewport) {
  return listPlainLabels(layerId, viewport).map(({ featureId }) => featureId);
}

function listCallouts(layerId, highlightedIds) {
  const features = highlightedIds.map((id) => getFeature(getMapScene(layerId), id));
  return layoutLabels(features, highlightedIds, FULL_VIEWPORT, getFrame(layerId)).callouts;
}

describe('plain labels', () => {
  it.each(LAYER_IDS)('name every feature of %s at the highest zoom', (layerId) => {
    const unlabeledFeatures = getMapScene(layerId).features.filter(
      ({ id, anchor: [x, y] }) => !listLabeledIds(layerId, { x, y, zoom: MAX_ZOOM }).includes(id),
    );

    expect(unlabeledFeatures.map(({ id }) => id)).toEqual([]);
  });

  it("omit a name that could be read as a neighbour's", () => {
    expect(listLabeledIds('capitals', FULL_VIEWPORT)).not.toContain('bratislava');
  });

  it.each([
    ['states', 'cipru'],
    ['europe-rivers', 'tamisa'],
  ])('of %s omit %s, which its name would hide', (layerId, featureId) => {
    expect(listLabeledIds(layerId, FULL_VIEWPORT)).not.toContain(featureId);
  });

  it('stay inside a zoomed view', () => {
    const viewBox = [0, 0, VIEW_SIZE.width, VIEW_SIZE.height];

    const clippedLabels = listPlainLabels('counties', { x: 0, y: 0, zoom: 2 }).filter(({ box }) =>
      listCorners(box).some((corner) => !isInBox(corner.map(Math.round), viewBox)),
    );

    expect(clippedLabels).toEqual([]);
  });
});

describe('callouts', () => {
  it('leave Ilfov and București uncovered', () => {
    const ilfovBox = listCorners(getFeature(getMapScene('counties'), 'ilfov').box).flatMap(
      (corner) => getPixel(corner, FULL_VIEWPORT, getFrame('counties')),
    );

    const callouts = listCallouts('counties', ['bucuresti', 'ilfov']);

    expect(callouts.map(({ box }) => areBoxesOverlapping(box, ilfovBox))).toEqual([false, false]);
  });

  describe.each(LAYER_IDS)('of two neighbouring %s', (layerId) => {
    const calloutPairs = getMapScene(layerId).features.flatMap(({ id, neighborIds }) =>
      neighborIds.map((neighborId) => listCallouts(layerId, [id, neighborId])),
    );

    it('do not overlap', () => {
      expect(
        calloutPairs.filter(([first, second]) => areBoxesOverlapping(first.box, second.box)),
      ).toEqual([]);
    });

    it('cover neither anchor', () => {
      const coveringPairs = calloutPairs.filter((pair) =>
        pair.some(({ box }) => pair.some(({ anchor }) => isInBox(anchor, box))),
      );

      expect(coveringPairs).toEqual([]);
    });
  });
});
