import { EMPTY_WORK_FILTER, filterWorks } from './filterWorks';

const WORKS = [
  {
    title: 'Alexandru Lăpușneanul',
    author: 'Costache Negruzzi',
    species: 'nuvelă',
    genre: 'prose',
    movement: 'romanticism',
  },
  {
    title: 'Povestea lui Harap-Alb',
    author: 'Ion Creangă',
    species: 'basm cult',
    genre: 'prose',
    movement: 'realism',
  },
  {
    title: 'O scrisoare pierdută',
    author: 'I. L. Caragiale',
    species: 'comedie',
    genre: 'drama',
    movement: 'realism',
  },
];

function listTitles(filter) {
  return filterWorks(WORKS, { ...EMPTY_WORK_FILTER, ...filter }).map(({ title }) => title);
}

it.each([
  ['no diacritics', 'lapusneanul', 'Alexandru Lăpușneanul'],
  ['a cedilla and capitals', 'LĂPUŞNEANUL', 'Alexandru Lăpușneanul'],
  ['decomposed diacritics', 'Lăpușneanul'.normalize('NFD'), 'Alexandru Lăpușneanul'],
  ['a space for the hyphen', 'harap alb', 'Povestea lui Harap-Alb'],
  ['pasted quotes and spaces', '\u00A0„Harap–Alb”\u200B ', 'Povestea lui Harap-Alb'],
  ['initials without dots', 'IL Caragiale', 'O scrisoare pierdută'],
  ['words of two fields', 'comedie caragiale', 'O scrisoare pierdută'],
])('matches a query with %s', (_description, query, expectedTitle) => {
  expect(listTitles({ query })).toEqual([expectedTitle]);
});

it('keeps every work for a blank query', () => {
  expect(listTitles({ query: '  ' })).toHaveLength(WORKS.length);
});

it('requires both the genre and the movement', () => {
  expect(listTitles({ genre: 'prose', movement: 'realism' })).toEqual(['Povestea lui Harap-Alb']);
});
