import { shuffleOptions } from './shuffleOptions';

const OPTIONS = ['a', 'b', 'c', 'd'];

function listOrders(options: string[], showingCount: number) {
  return Array.from({ length: showingCount }, (_, attemptCount) =>
    shuffleOptions(options, 'sample-01', attemptCount).join(''),
  );
}

it('keeps every option', () => {
  expect(shuffleOptions(OPTIONS, 'sample-01', 0).sort()).toEqual(OPTIONS);
});

it('gives the same order for the same showing', () => {
  expect(shuffleOptions(OPTIONS, 'sample-01', 2)).toEqual(shuffleOptions(OPTIONS, 'sample-01', 2));
});

it('uses all 24 orders before repeating one', () => {
  expect(new Set(listOrders(OPTIONS, 24)).size).toBe(24);
});

it.each(['abc', 'abcd', 'abcde'])('moves the first of %s at every showing', (letters) => {
  const indexes = listOrders([...letters], 30).map((order) => order.indexOf('a'));

  expect(indexes.filter((index, showing) => index === indexes[showing - 1])).toEqual([]);
});

it.each([0, 1, 2, 3])('puts about a quarter of the answers at index %d', (index) => {
  const orders = Array.from({ length: 2000 }, (_, number) =>
    shuffleOptions(OPTIONS, `sample-${number}`, 0),
  );

  expect(orders.filter((order) => order[index] === 'a').length / orders.length).toBeCloseTo(
    0.25,
    1,
  );
});
