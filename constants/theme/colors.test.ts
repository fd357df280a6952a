import Color from 'color';

import { DARK_COLORS, LIGHT_COLORS, TONES } from './colors';

const MIN_CONTRAST = 4.5;

const TEXT_PAIRS = Object.values(TONES).flatMap(({ text, container }) => [
  [text, container],
  [text, 'surface'],
  [text, 'surfaceRaised'],
  [text, 'background'],
  ['textPrimary', container],
  ['textSecondary', container],
]);

it.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('gives every text colour a contrast of 4.5 in the %s theme', (_themeName, colors) => {
  const lowContrastPairs = TEXT_PAIRS.filter(
    ([text, container]) => Color(colors[text]).contrast(Color(colors[container])) < MIN_CONTRAST,
  );

  expect(lowContrastPairs).toEqual([]);
});
