import { clampValue } from '../numbers/clampValue';
import type { MapFeature, MapScene, Point, Size } from './mapTypes';

/** `x` and `y` are the map point at the centre of the view. At `zoom` 1 the whole map fits. */
export type Viewport = { x: number; y: number; zoom: number };

/** `viewSize` is in pixels and `mapSize` in map units. */
export type MapFrame = { viewSize: Size; mapSize: Size };

export const FULL_VIEWPORT: Viewport = { x: 0, y: 0, zoom: 1 };
export const MAX_ZOOM = 12;

/** A focused feature fills at most this share of the view. */
const FOCUS_FILL_RATIO = 0.55;

// The 'worklet' directive lets a gesture call these functions on the UI thread.

/** Returns the pixels per map unit at zoom 1. */
export function getFitScale({ viewSize, mapSize }: MapFrame): number {
  'worklet';
  return Math.min(viewSize.width / mapSize.width, viewSize.height / mapSize.height);
}

function clampViewport({ x, y, zoom }: Viewport, frame: MapFrame): Viewport {
  'worklet';
  const pixelsPerUnit = getFitScale(frame) * zoom;
  const maxX = Math.max(0, frame.mapSize.width - frame.viewSize.width / pixelsPerUnit) / 2;
  const maxY = Math.max(0, frame.mapSize.height - frame.viewSize.height / pixelsPerUnit) / 2;
  return { x: clampValue(x, -maxX, maxX), y: clampValue(y, -maxY, maxY), zoom };
}

/** Converts `pixel`, measured from the view's top left corner, to map units. */
export function getMapPoint(pixel: Point, viewport: Viewport, frame: MapFrame): Point {
  'worklet';
  const pixelsPerUnit = getFitScale(frame) * viewport.zoom;
  return [
    viewport.x + (pixel[0] - frame.viewSize.width / 2) / pixelsPerUnit,
    viewport.y + (pixel[1] - frame.viewSize.height / 2) / pixelsPerUnit,
  ];
}

/** The inverse of `getMapPoint`. */
export function getPixel(point: Point, viewport: Viewport, frame: MapFrame): Point {
  const pixelsPerUnit = getFitScale(frame) * viewport.zoom;
  return [
    frame.viewSize.width / 2 + (point[0] - viewport.x) * pixelsPerUnit,
    frame.viewSize.height / 2 + (point[1] - viewport.y) * pixelsPerUnit,
  ];
}

export function panViewport(viewport: Viewport, deltaPx: Point, frame: MapFrame): Viewport {
  'worklet';
  const pixelsPerUnit = getFitScale(frame) * viewport.zoom;
  const x = viewport.x - deltaPx[0] / pixelsPerUnit;
  const y = viewport.y - deltaPx[1] / pixelsPerUnit;
  return clampViewport({ x, y, zoom: viewport.zoom }, frame);
}

/** Multiplies the zoom by `factor`. `pivot`, in map units, keeps its position on the screen. */
export function zoomViewport(
  viewport: Viewport,
  factor: number,
  pivot: Point,
  frame: MapFrame,
): Viewport {
  'worklet';
  const zoom = clampValue(viewport.zoom * factor, 1, MAX_ZOOM);
  const x = pivot[0] + ((viewport.x - pivot[0]) * viewport.zoom) / zoom;
  const y = pivot[1] + ((viewport.y - pivot[1]) * viewport.zoom) / zoom;
  return clampViewport({ x, y, zoom }, frame);
}

/** Returns a viewport that shows `feature` and its surroundings. */
export function getFocusViewport(feature: MapFeature, scene: MapScene, viewSize: Size): Viewport {
  const frame = { viewSize, mapSize: scene.size };
  const [left, top, right, bottom] = feature.box;
  const boxScale = getFitScale({
    viewSize,
    mapSize: { width: right - left, height: bottom - top },
  });
  const zoom = clampValue(
    (FOCUS_FILL_RATIO * boxScale) / getFitScale(frame),
    1,
    scene.maxFocusZoom,
  );
  return clampViewport({ x: (left + right) / 2, y: (top + bottom) / 2, zoom }, frame);
}
