import { VENN_CIRCLES, type VennCircle, type VennRegion } from '@/domain/logic/vennDiagram';

export type Point = { x: number; y: number };

export const RADIUS = 70;

/** From the origin to each circle's centre. */
const CENTER_DISTANCE = 44;
const HALF_CHORD = Math.sqrt(RADIUS ** 2 - 0.75 * CENTER_DISTANCE ** 2);

/** The direction of each region from the origin, in degrees clockwise from the x axis. */
const REGION_ANGLES: Record<VennRegion, number> = {
  M: -90,
  PM: -30,
  P: 30,
  SP: 90,
  S: 150,
  SM: 210,
  SPM: 0,
};

/** Returns the point at `distance` from the origin towards `region`, turned by `angleOffset`. */
export function getPoint(region: VennRegion, distance: number, angleOffset = 0): Point {
  const radians = ((REGION_ANGLES[region] + angleOffset) * Math.PI) / 180;
  return { x: distance * Math.cos(radians), y: distance * Math.sin(radians) };
}

export function getCircleCenter(circle: VennCircle): Point {
  return getPoint(circle, CENTER_DISTANCE);
}

/** Two circles cross once outside the third circle and once inside it. */
const OUTER_CROSSING_DISTANCE = HALF_CHORD + CENTER_DISTANCE / 2;
const INNER_CROSSING_DISTANCE = HALF_CHORD - CENTER_DISTANCE / 2;

/** The SVG large-arc and sweep flags. */
const ARC_FLAGS = { convex: '0 1', longConvex: '1 1', concave: '0 0' };

type Arc = [shape: keyof typeof ARC_FLAGS, end: Point];

function formatClosedPath(arcs: [Arc, Arc, Arc]): string {
  const [, start] = arcs[2];
  const commands = arcs.map(
    ([shape, { x, y }]) =>
      `A${RADIUS} ${RADIUS} 0 ${ARC_FLAGS[shape]} ${x.toFixed(2)} ${y.toFixed(2)}`,
  );
  return `M${start.x.toFixed(2)} ${start.y.toFixed(2)}${commands.join('')}Z`;
}

/** Every region is bounded by three arcs, listed clockwise. */
export function getRegionPath(region: VennRegion): string {
  if (region === 'SPM') {
    return formatClosedPath([
      ['convex', getPoint('M', INNER_CROSSING_DISTANCE)],
      ['convex', getPoint('P', INNER_CROSSING_DISTANCE)],
      ['convex', getPoint('S', INNER_CROSSING_DISTANCE)],
    ]);
  }
  if (region.length === 2) {
    return formatClosedPath([
      ['convex', getPoint(region, OUTER_CROSSING_DISTANCE)],
      ['convex', getPoint(region, INNER_CROSSING_DISTANCE, 60)],
      ['concave', getPoint(region, INNER_CROSSING_DISTANCE, -60)],
    ]);
  }
  return formatClosedPath([
    ['longConvex', getPoint(region, OUTER_CROSSING_DISTANCE, 60)],
    ['concave', getPoint(region, INNER_CROSSING_DISTANCE)],
    ['concave', getPoint(region, OUTER_CROSSING_DISTANCE, -60)],
  ]);
}

function getRegionCenter(region: VennRegion): Point {
  if (region === 'SPM') return { x: 0, y: 0 };
  return getPoint(region, region.length === 2 ? 50 : 80);
}

/** Returns the middle of one region, or a point on the circle that separates two regions. */
export function getMarkPoint([region = 'SPM', otherRegion = region]: readonly VennRegion[]): Point {
  const regionCenter = getRegionCenter(region);
  const boundaryCircle = VENN_CIRCLES.find(
    (circle) => region.includes(circle) !== otherRegion.includes(circle),
  );
  if (!boundaryCircle) return regionCenter;

  const otherCenter = getRegionCenter(otherRegion);
  const { x, y } = getCircleCenter(boundaryCircle);
  const radians = Math.atan2(
    (regionCenter.y + otherCenter.y) / 2 - y,
    (regionCenter.x + otherCenter.x) / 2 - x,
  );
  return { x: x + RADIUS * Math.cos(radians), y: y + RADIUS * Math.sin(radians) };
}
