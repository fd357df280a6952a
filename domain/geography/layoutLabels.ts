import { areBoxesOverlapping, isInBox } from './geometry';
import type { Box, MapFeature, Point } from './mapTypes';
import { getFitScale, type MapFrame, type Viewport } from './viewport';

export const LABEL_LINE_HEIGHT_PX = 14;
/** The mean width of a Poppins character at the caption size. */
const CHARACTER_WIDTH_PX = 6.6;
const MARKER_CLEARANCE_PX = 6;
/** Up to 12 characters that end with a word or a hyphen, or else one long word. */
const LINE_PATTERN = /\S.{0,11}(?:-|(?= |$))|\S+/g;

/** `box` is in pixels from the view's top left corner. */
export type MapLabel = { featureId: string; lines: string[]; box: Box };

/** Returns the labels that fit in the view without overlapping. Earlier features take precedence. */
export function layoutLabels(
  features: readonly MapFeature[],
  viewport: Viewport,
  frame: MapFrame,
): MapLabel[] {
  const { width, height } = frame.viewSize;
  const pixelsPerUnit = getFitScale(frame) * viewport.zoom;
  const labels: MapLabel[] = [];

  for (const { id, name, anchor, hasMarker, kind } of features) {
    const pixel: Point = [
      width / 2 + (anchor[0] - viewport.x) * pixelsPerUnit,
      height / 2 + (anchor[1] - viewport.y) * pixelsPerUnit,
    ];
    if (!isInBox(pixel, [0, 0, width, height])) continue;

    const lines = name.match(LINE_PATTERN) ?? [];
    const halfWidth = (Math.max(...lines.map((line) => line.length)) * CHARACTER_WIDTH_PX) / 2;
    const halfHeight = (lines.length * LABEL_LINE_HEIGHT_PX) / 2;
    const x = Math.min(width - halfWidth, Math.max(halfWidth, pixel[0]));
    const besideOffsets = [-halfHeight - MARKER_CLEARANCE_PX, halfHeight + MARKER_CLEARANCE_PX];
    const insideOffsets = [0, -LABEL_LINE_HEIGHT_PX / 2, LABEL_LINE_HEIGHT_PX / 2];

    const box = (hasMarker || kind === 'river' ? besideOffsets : insideOffsets)
      .map((offset) => pixel[1] + offset)
      .map((y): Box => [x - halfWidth, y - halfHeight, x + halfWidth, y + halfHeight])
      .find((candidate) => !labels.some((label) => areBoxesOverlapping(label.box, candidate)));
    if (box) labels.push({ featureId: id, lines, box });
  }
  return labels;
}
