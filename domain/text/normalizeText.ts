/** Soft hyphen, zero-width characters, direction marks, variation selectors and the BOM. */
const INVISIBLE_PATTERN = /[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]|[\uFE00-\uFE0F]/g;
const COMBINING_MARK_PATTERN = /[\u0300-\u036F]/g;
const SINGLE_QUOTE_PATTERN = /[‘’‚‛′ʼ´`]/g;
const DOUBLE_QUOTE_PATTERN = /[“”„‟«»]/g;
const DASH_PATTERN = /[\u2010-\u2015\u2212]/g;
const COMBINING_CEDILLA_PATTERN = /([st])\u0327/gi;
const COMBINING_COMMA_BELOW = '\u0326';

/**
 * Removes the differences that come from the keyboard or the clipboard: invisible characters,
 * repeated spaces, typographic quotes and dashes, and cedilla or decomposed diacritics.
 */
export function normalizeTypography(text: string): string {
  return text
    .replace(INVISIBLE_PATTERN, '')
    .normalize('NFD')
    .replace(COMBINING_CEDILLA_PATTERN, `$1${COMBINING_COMMA_BELOW}`)
    .normalize('NFC')
    .replace(SINGLE_QUOTE_PATTERN, "'")
    .replace(DOUBLE_QUOTE_PATTERN, '"')
    .replace(DASH_PATTERN, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

/**
 * Returns the comparison key of `text`: normalized typography, lower case, no diacritics, and
 * plain characters for subscripts, superscripts and ligatures.
 */
export function normalizeText(text: string): string {
  const decomposedText = normalizeTypography(text).normalize('NFKD').toLowerCase();
  // Decomposition can produce new dashes and spaces, as for the superscript minus.
  return normalizeTypography(decomposedText.replace(COMBINING_MARK_PATTERN, ''));
}
