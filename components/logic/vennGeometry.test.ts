import { getCircleCenter, getMarkPoint, RADIUS } from './vennGeometry';

function getDistance(point, circle) {
  const center = getCircleCenter(circle);
  return Math.hypot(point.x - center.x, point.y - center.y);
}

function listContainingCircles(point) {
  return [...'SPM'].filter((circle) => getDistance(point, circle) < RADIUS - 1).join('');
}

it.each(['S', 'P', 'M', 'SP', 'SM', 'PM', 'SPM'])(
  'puts the x of region %s in that region',
  (region) => {
    expect(listContainingCircles(getMarkPoint([region]))).toBe(region);
  },
);

it.each([
  ['SM', 'SPM', 'P'],
  ['M', 'SM', 'S'],
])('puts an x between %s and %s on the circle %s', (outerRegion, innerRegion, circle) => {
  const point = getMarkPoint([outerRegion, innerRegion]);

  expect(getDistance(point, circle)).toBeCloseTo(RADIUS);
  expect(listContainingCircles(point)).toBe(outerRegion);
});
