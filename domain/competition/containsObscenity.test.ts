import { containsObscenity } from './containsObscenity';

it.each([
  ['a Romanian word', 'Muie Bac'],
  ['an English word', 'holy shit'],
  ['diacritics and capitals', 'CĂCAT'],
  ['a stem inside a word', 'motherfucker'],
  ['camel case', 'IonPulaLungă'],
  ['alternating case', 'pUlA'],
  ['an attached year', 'pula2008'],
  ['attached affixes', 'xxbigdickxx'],
  ['repeated letters', 'muuuiee'],
  ['digits for letters', 'pu14'],
  ['separated letters', 'm_u_i_e'],
  ['a separated stem', 'Fu-cking Bac'],
])('detects an obscenity with %s', (_description, nickname) => {
  expect(containsObscenity(nickname)).toBe(true);
});

it.each([
  'Lupu Laura',
  'lupulaura',
  'lucacatalin',
  'margaretaardelean',
  'Ana L',
  'Dănuș',
  'Sextil Pușcariu',
  'Maria Cunțan',
  'Penișoară',
  'Curcă',
  'Pulea',
  'Negru',
  'Nazif',
  'Hassan',
  'Dickens',
  'Hitchcock',
  'Hobbit Chris',
])('accepts the name %s', (nickname) => {
  expect(containsObscenity(nickname)).toBe(false);
});

it.each(['Slobozia', 'Turda', 'Niger', 'Cum laude', 'Fag', 'Popular', 'Pornit', 'Muiere', 'As'])(
  'accepts the word %s',
  (nickname) => {
    expect(containsObscenity(nickname)).toBe(false);
  },
);
