import { clampValue } from '../numbers/clampValue';
import { areBoxesOverlapping, getDistance, isInBox } from './geometry';
import type { Box, MapFeature, Point } from './mapTypes';
import { getFitScale, getPixel, type MapFrame, type Viewport } from './viewport';

export const LABEL_LINE_HEIGHT_PX = 14;
/** The mean width of a Poppins character at the caption size. */
const CHARACTER_WIDTH_PX = 7;
const ANCHOR_CLEARANCE_PX = 5;
const MARKER_CLEARANCE_PX = 8;
/** A label on a feature lower than this would hide its highlight. */
const MIN_COVERABLE_HEIGHT_PX = 48;
/** Up to 12 characters that end with a word or a hyphen, or else one long word. */
const LINE_PATTERN = /\S.{0,11}(?:-|(?= |$))|\S+/g;

/** `box` is in pixels from the view's top left corner. */
export type MapLabel = { featureId: string; lines: string[]; box: Box };

/** Returns the positions to try: on the anchor, or above and below it. */
function listLabelBoxes(
  lines: string[],
  anchor: Point,
  isOffset: boolean,
  viewWidth: number,
): Box[] {
  const halfWidth = (Math.max(...lines.map((line) => line.length)) * CHARACTER_WIDTH_PX) / 2;
  const halfHeight = (lines.length * LABEL_LINE_HEIGHT_PX) / 2;
  const x = clampValue(anchor[0], halfWidth, viewWidth - halfWidth);
  const offset = halfHeight + MARKER_CLEARANCE_PX;
  const yValues = isOffset ? [anchor[1] - offset, anchor[1] + offset] : [anchor[1]];
  return yValues.map((y) => [x - halfWidth, y - halfHeight, x + halfWidth, y + halfHeight]);
}

/** A label that covers another anchor, or is nearer to one, reads as that feature's name. */
function isLabelAmbiguous(box: Box, ownAnchor: Point, anchors: Point[]): boolean {
  const center: Point = [(box[0] + box[2]) / 2, (box[1] + box[3]) / 2];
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
): MapLabel[] {
  const { width, height } = frame.viewSize;
  const pixelsPerUnit = getFitScale(frame) * viewport.zoom;
  const candidates = features
    .map((feature) => ({
      feature,
      isHighlighted: highlightedIds.includes(feature.id),
      anchor: getPixel(feature.anchor, viewport, frame),
    }))
    .filter(({ anchor }) => isInBox(anchor, [0, 0, width, height]))
    .sort((first, second) => Number(second.isHighlighted) - Number(first.isHighlighted));
  const anchors = candidates.map(({ anchor }) => anchor);
  const labels: MapLabel[] = [];

  for (const { feature, isHighlighted, anchor } of candidates) {
    const lines = feature.name.match(LINE_PATTERN) ?? [];
    const isTooShortToCover =
      (feature.box[3] - feature.box[1]) * pixelsPerUnit < MIN_COVERABLE_HEIGHT_PX;
    const isOffset = feature.hasMarker || (isHighlighted && isTooShortToCover);
    const box = listLabelBoxes(lines, anchor, isOffset, width)
      .filter((candidate) => isHighlighted || !isLabelAmbiguous(candidate, anchor, anchors))
      .find((candidate) => !labels.some((label) => areBoxesOverlapping(label.box, candidate)));
    if (box) labels.push({ featureId: feature.id, lines, box });
  }
  return labels;
}
