import fc from 'fast-check';

import { normalizeText, normalizeTypography } from './normalizeText';

describe('normalizeText', () => {
  it.each([
    ['upper case', 'MITOCONDRIE', 'mitocondrie'],
    ['diacritics', 'Învățământ și școală', 'invatamant si scoala'],
    ['cedilla diacritics', '\u015Etiin\u0163e', 'stiinte'],
    ['decomposed diacritics', 's\u0326coala\u0306', 'scoala'],
    ['repeated and non-breaking spaces', ' acid\u00A0 \tlactic\r\n', 'acid lactic'],
    ['invisible characters', '\uFEFFclo\u00ADro\u200Bplast', 'cloroplast'],
    ['typographic quotes', '„Ion” d’ale', '"ion" d\'ale'],
    ['typographic dashes', '1914–1918', '1914-1918'],
    ['subscripts and superscripts', 'SO₄²⁻', 'so42-'],
  ])('normalizes %s', (_description, text, expected) => {
    expect(normalizeText(text)).toBe(expected);
  });

  it('is idempotent', () => {
    const text = fc.string({ unit: fc.constantFrom(...'aĂșŞ„”–₂⁻ \u00A0\u200B\u0326') });

    fc.assert(
      fc.property(text, (value) => normalizeText(normalizeText(value)) === normalizeText(value)),
      { seed: 1 },
    );
  });
});

describe('normalizeTypography', () => {
  it('converts cedilla and decomposed diacritics to the standard letters', () => {
    expect(normalizeTypography('\u015Etiin\u0163a\u0306')).toBe('Știință');
  });
});
