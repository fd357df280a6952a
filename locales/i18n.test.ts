import * as en from './en';
import { i18n } from './i18n';
import * as ro from './ro';

function listKeys(resource, prefix = '') {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string' ? [prefix + key] : listKeys(value, `${prefix}${key}.`),
  );
}

it('has an English text for every Romanian key', () => {
  const expectedKeys = listKeys(ro).filter((key) => !key.endsWith('_few'));

  expect(listKeys(en).sort()).toEqual(expectedKeys.sort());
});

it('defines the few form of every Romanian plural', () => {
  const keys = listKeys(ro);
  const expectedKeys = keys
    .filter((key) => key.endsWith('_other'))
    .map((key) => key.replace(/_other$/, '_few'));

  expect(expectedKeys.filter((key) => !keys.includes(key))).toEqual([]);
});

it('has no cedilla diacritics in Romanian', () => {
  expect(JSON.stringify(ro)).not.toMatch(/[\u015E\u015F\u0162\u0163]/);
});

it.each([
  [1, '1 card'],
  [2, '2 carduri'],
  [20, '20 de carduri'],
  [101, '101 carduri'],
  [20000, '20.000 de carduri'],
])('formats a count of %i as "%s"', (count, expectedText) => {
  expect(i18n.t('cardCount', { count })).toBe(expectedText);
});
