import { getPhotoSize } from './getPhotoSize';

it.each([
  [3024, 4032, 1500, 2000],
  [4032, 3024, 2000, 1500],
  [800, 600, 800, 600],
])('stores %i × %i as %i × %i', (width, height, expectedWidth, expectedHeight) => {
  expect(getPhotoSize({ width, height })).toEqual({ width: expectedWidth, height: expectedHeight });
});
