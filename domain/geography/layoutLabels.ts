import { clampValue } from '../numbers/clampValue';
import {
  areBoxesOverlapping,
  createBox,
  getBox,
  getBoxCenter,
  getDistance,
  isInBox,
  listCorners,
} from './geometry';
import type { Box, MapFeature, Point, Size } from './mapTypes';
import { getPixel, type MapFrame, type Viewport } from './viewport';
import { wrapLabel } from './wrapLabel';

// All points and boxes here are in pixels from the view's top left corner.

export const MARKER_HALO_RADIUS_PX = 13;
const ANCHOR_CLEARANCE_PX = 5;
const MARKER_CLEARANCE_PX = 6;
const CALLOUT_CLEARANCE_PX = 4;
const CALLOUT_PADDING_PX = { x: 7, y: 3 };
const LABEL_PADDING_PX = { x: 1, y: 0 };
/** A callout may cover part of a feature that is at least this wide or this high. */
const MIN_COVERABLE_SIZE_PX = { width: 140, height: 104 };

export type MapLabel = { featureId: string; lines: string[]; box: Box; anchor: Point };

/** `callouts` name the highlighted features, and `plainLabels` the others. */
export type LabelLayout = { callouts: MapLabel[]; plainLabels: MapLabel[] };

type VisibleFeature = { feature: MapFeature; anchor: Point; box: Box };

function createBoxInView([x, y]: Point, size: Size, viewSize: Size): Box {
  const centerX = clampValue(x, size.width / 2, viewSize.width - size.width / 2);
  const centerY = clampValue(y, size.height / 2, viewSize.height - size.height / 2);
  return createBox([centerX, centerY], size);
}

/** Returns the part of a highlighted feature that must stay visible: all of a small one. */
function getReservedBox({ anchor, box }: VisibleFeature): Box {
  const diameter = 2 * MARKER_HALO_RADIUS_PX;
  const anchorBox = createBox(anchor, { width: diameter, height: diameter });
  const isCoverable =
    box[2] - box[0] >= MIN_COVERABLE_SIZE_PX.width ||
    box[3] - box[1] >= MIN_COVERABLE_SIZE_PX.height;
  return isCoverable ? anchorBox : getBox([anchorBox, box].flatMap(listCorners));
}

/** Returns the centres of a callout at the sides of `box`, and then at its corners. */
function listCalloutCenters([x, y]: Point, box: Box, size: Size): Point[] {
  const offsetX = size.width / 2 + CALLOUT_CLEARANCE_PX;
  const offsetY = size.height / 2 + CALLOUT_CLEARANCE_PX;
  const xValues = [box[2] + offsetX, box[0] - offsetX];
  const yValues = [box[1] - offsetY, box[3] + offsetY];
  return [
    ...yValues.map((centerY): Point => [x, centerY]),
    ...[y, ...yValues].flatMap((centerY) => xValues.map((centerX): Point => [centerX, centerY])),
  ];
}

function isBoxFree(box: Box, occupiedBoxes: Box[]): boolean {
  return !occupiedBoxes.some((occupiedBox) => areBoxesOverlapping(box, occupiedBox));
}

/** Goes from north to south, so that the upper of two close features gets the upper callout. */
function layoutCallouts(features: VisibleFeature[], viewSize: Size): MapLabel[] {
  const reservedBoxes = features.map(getReservedBox);
  const sortedFeatures = [...features].sort((first, second) => first.anchor[1] - second.anchor[1]);
  const callouts: MapLabel[] = [];

  for (const visibleFeature of sortedFeatures) {
    const { feature, anchor } = visibleFeature;
    const { lines, size } = wrapLabel(feature.name, CALLOUT_PADDING_PX);
    // București lies inside Ilfov, so its callout has to clear both.
    const adjoiningBoxes = reservedBoxes.filter((reservedBox) =>
      areBoxesOverlapping(reservedBox, getReservedBox(visibleFeature)),
    );
    const occupiedBoxes = [...reservedBoxes, ...callouts.map(({ box }) => box)];
    const freeBox = listCalloutCenters(anchor, getBox(adjoiningBoxes.flatMap(listCorners)), size)
      .map((center) => createBoxInView(center, size, viewSize))
      .find((candidate) => isBoxFree(candidate, occupiedBoxes));
    const box = freeBox ?? createBoxInView(anchor, size, viewSize);
    callouts.push({ featureId: feature.id, lines, box, anchor });
  }
  return callouts;
}

/** A label lies above or below a marker, and on any other feature that it would not hide. */
function listLabelCenters({ feature, anchor, box }: VisibleFeature, size: Size): Point[] {
  const [x, y] = anchor;
  if (feature.hasMarker) {
    const offsetY = size.height / 2 + MARKER_CLEARANCE_PX;
    return [y - offsetY, y + offsetY].map((centerY) => [x, centerY]);
  }
  const wouldHideFeature = box[3] - box[1] < size.height;
  return wouldHideFeature ? [] : [anchor];
}

/** A label that covers another anchor, or is nearer to one, reads as that feature's name. */
function isLabelAmbiguous(box: Box, ownAnchor: Point, anchors: Point[]): boolean {
  const center = getBoxCenter(box);
  const ownDistance = getDistance(center, ownAnchor);
  return anchors
    .filter((anchor) => anchor !== ownAnchor)
    .some(
      (anchor) =>
        isInBox(anchor, box) || getDistance(center, anchor) < ownDistance + ANCHOR_CLEARANCE_PX,
    );
}

/** Labels the highlighted features, then every other whose label is free and unambiguous. */
export function layoutLabels(
  features: readonly MapFeature[],
  highlightedIds: readonly string[],
  viewport: Viewport,
  frame: MapFrame,
): LabelLayout {
  const { viewSize } = frame;
  const convertPoint = (point: Point): Point => getPixel(point, viewport, frame);
  const visibleFeatures = features
    .map((feature) => ({
      feature,
      anchor: convertPoint(feature.anchor),
      box: getBox(listCorners(feature.box).map(convertPoint)),
    }))
    .filter(({ anchor }) => isInBox(anchor, [0, 0, viewSize.width, viewSize.height]));
  const anchors = visibleFeatures.map(({ anchor }) => anchor);
  const highlightedFeatures = visibleFeatures.filter(({ feature }) =>
    highlightedIds.includes(feature.id),
  );
  const callouts = layoutCallouts(highlightedFeatures, viewSize);
  const occupiedBoxes = [
    ...highlightedFeatures.map(getReservedBox),
    ...callouts.map(({ box }) => box),
  ];
  const plainLabels: MapLabel[] = [];

  for (const visibleFeature of visibleFeatures) {
    const { feature, anchor } = visibleFeature;
    if (highlightedIds.includes(feature.id)) continue;
    const { lines, size } = wrapLabel(feature.name, LABEL_PADDING_PX);
    const box = listLabelCenters(visibleFeature, size)
      .map((center) => createBoxInView(center, size, viewSize))
      .filter((candidate) => !isLabelAmbiguous(candidate, anchor, anchors))
      .find((candidate) => isBoxFree(candidate, occupiedBoxes));
    if (!box) continue;
    plainLabels.push({ featureId: feature.id, lines, box, anchor });
    occupiedBoxes.push(box);
  }
  return { callouts, plainLabels };
}
