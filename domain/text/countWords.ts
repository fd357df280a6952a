import { normalizeTypography } from './normalizeText';

/** A dash of dialogue or parenthesis separates words, even with no space around it. */
const LONG_DASH_PATTERN = /[\u2014\u2015]/g;
const NUMBER_SEPARATOR_PATTERN = /(\d)[.,:/](?=\d)/g;
/** Abbreviations such as "I.L.", "S.U.A." and "ș.a.m.d.". */
const ABBREVIATION_PATTERN = /(^|[\s("])(?:\p{L}\.){2,}/gu;
const WORD_PATTERN = /[\p{L}\p{N}]+(?:['-][\p{L}\p{N}]+)*/gu;

/**
 * Counts words as a Romanian examiner does: a hyphenated form ("într-o"), a number and an
 * abbreviation are one word each, and punctuation is none.
 */
export function countWords(text: string): number {
  const words = normalizeTypography(text.replace(LONG_DASH_PATTERN, ' '))
    .replace(NUMBER_SEPARATOR_PATTERN, '$1')
    .replace(ABBREVIATION_PATTERN, (abbreviation) => `${abbreviation.replace(/\./g, '')} `)
    .match(WORD_PATTERN);
  return words?.length ?? 0;
}
