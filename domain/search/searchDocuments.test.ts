import { buildSearchDocument } from '@/test/searchBuilders';

import { parseQuery, searchDocuments } from './searchDocuments';
import { createIndexEntry } from './searchIndex';

function findIds(query, ...documentFields) {
  const entries = documentFields.map(buildSearchDocument).map(createIndexEntry);
  return searchDocuments(entries, parseQuery(query)).map(({ id }) => id);
}

it.each([
  ['no diacritics', 'stiinta tarii'],
  ['cedillas', 'ştiinţa ţării'],
  ['decomposed diacritics', 'știința țării'.normalize('NFD')],
  ['capitals', 'ȘTIINȚA'],
  ['quotes and punctuation', '„știința”, țării?'],
  ['invisible characters', '\uFEFF ști\u200Bința\u00A0țării '],
  ['another word order', 'tarii stiinta'],
  ['an unfinished word', 'stiin'],
])('matches a query with %s', (_name, query) => {
  expect(findIds(query, { id: 'match', body: 'Despre **știința** țării.' })).toEqual(['match']);
});

it.each([
  ['the middle of a word', 'ion', 'Celula funcționează.'],
  ['only some of the words', 'celula nucleu', 'Celula funcționează.'],
  ['a TeX command', 'frac', '$\\frac{1}{2}$'],
  ['a figure path', 'figures', '![Celula](figures/cell.svg)'],
  ['a single letter', 'c', 'Celula'],
])('does not match %s', (_name, query, body) => {
  expect(findIds(query, { body })).toEqual([]);
});

it('matches the caption of a figure', () => {
  const body = '![Nucleul](figures/cell.svg)';

  expect(findIds('nucleul', { id: 'match', body })).toEqual(['match']);
});

it.each([
  ['a title above a body', 'celula', { title: 'Celula vie' }, { body: 'celula '.repeat(50) }],
  ['a whole word above a prefix', 'ion', { title: 'Ion' }, { title: 'Iona' }],
  ['a phrase above its words', 'acid tare', { body: 'un acid tare' }, { body: 'tare e un acid' }],
])('ranks %s', (_name, query, higherRankFields, lowerRankFields) => {
  const ids = findIds(
    query,
    { id: 'lower', ...lowerRankFields },
    { id: 'higher', ...higherRankFields },
  );

  expect(ids).toEqual(['higher', 'lower']);
});
