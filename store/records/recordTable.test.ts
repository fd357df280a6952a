import { EMPTY_TABLE, findRecord, mergeRecords } from './recordTable';

function buildRecord(id, updatedAt = 1) {
  return { id, updatedAt, isDirty: true };
}

it('finds every record of a table with several chunks', () => {
  const records = Array.from({ length: 1_000 }, (_, index) => buildRecord(`card-${index}`));

  const table = mergeRecords(EMPTY_TABLE, records);

  expect(records.map(({ id }) => findRecord(table, id))).toEqual(records);
});

it.each([
  [1, 2],
  [2, 1],
])('keeps the newer version when updatedAt %d precedes %d', (...updateTimes) => {
  const versions = updateTimes.map((updatedAt) => buildRecord('card', updatedAt));

  const table = mergeRecords(EMPTY_TABLE, versions);

  expect(table.chunks.flat()).toEqual([buildRecord('card', 2)]);
});

it('leaves the replaced version in the previous table', () => {
  const previousTable = mergeRecords(EMPTY_TABLE, [buildRecord('card', 1)]);

  mergeRecords(previousTable, [buildRecord('card', 2)]);

  expect(findRecord(previousTable, 'card')).toEqual(buildRecord('card', 1));
});

it('does not add a new record to the previous table', () => {
  const previousTable = mergeRecords(EMPTY_TABLE, [buildRecord('first')]);

  mergeRecords(previousTable, [buildRecord('second')]);

  expect(findRecord(previousTable, 'second')).toBeUndefined();
});

it('leaves no id in EMPTY_TABLE, which every owner shares', () => {
  mergeRecords(EMPTY_TABLE, [buildRecord('card')]);

  expect(EMPTY_TABLE.indexesById.size).toBe(0);
});
