import { type Font, openSync } from 'fontkit';

import { REGULAR_FONT_FILE } from '../fontFiles';

const CEDILLA_PATTERN = /[şţ]/gi;
const MARKUP_PATTERN = /[$*`]/;

const font = openSync(REGULAR_FONT_FILE) as Font;

function describeCharacter(character: string): string {
  const hexCode = (character.codePointAt(0) ?? 0).toString(16).toUpperCase().padStart(4, '0');
  return `${JSON.stringify(character)} (U+${hexCode})`;
}

export function checkCedillas(text: string): string[] {
  return (text.match(CEDILLA_PATTERN) ?? []).map(
    (character) => `${describeCharacter(character)} has a cedilla; use ș or ț with a comma below`,
  );
}

export function checkGlyphs(text: string): string[] {
  return [...new Set(text.replaceAll('\n', ''))]
    .filter((character) => !font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0))
    .map((character) => `Poppins has no ${describeCharacter(character)}; use a formula or a word`);
}

/** Checks a text that is shown without Markdown, such as a title or a figure's label. */
export function checkPlainText(text: string): string[] {
  return [...checkCedillas(text), ...checkGlyphs(text)];
}

export function checkTitle(title: string): string[] {
  const markupMessages = MARKUP_PATTERN.test(title) ? ['title must be plain text'] : [];
  return [...checkPlainText(title), ...markupMessages];
}
