import { searchCards } from './searchCards';

it.each([
  ['tara romaneasca', 'ȚARA Românească'],
  ['țară', 'tara'],
  ['știință', 'ştiinţă'],
  ['stiinta', 'știință'.normalize('NFD')],
  ['h2o', 'H₂O'],
  ['[a-b]^\\', 'x[a-b]^\\'],
])('finds %j in %j', (query, front) => {
  expect(searchCards([{ front, back: '' }], query)).toHaveLength(1);
});

it('requires every word, on either side', () => {
  const cards = [
    { front: 'Mica Unire', back: '1859' },
    { front: 'Marea Unire', back: '1918' },
  ];

  expect(searchCards(cards, '1918 unire')).toEqual([cards[1]]);
});

it('treats pattern syntax as text', () => {
  expect(searchCards([{ front: 'abc', back: '' }], '.*')).toEqual([]);
});
