import { getPackTitle } from './getPackTitle';

it.each([
  [[['Bac', 'Istorie']], 'Bac · Istorie'],
  [
    [
      ['Bac', 'Istorie'],
      ['Bac', 'Logică'],
    ],
    'Bac',
  ],
  [[['Istorie'], ['Logică']], 'export'],
  [[['Default']], 'export'],
])('names the decks %j "%s"', (deckPaths, expectedTitle) => {
  expect(getPackTitle(deckPaths, 'export.apkg')).toBe(expectedTitle);
});
