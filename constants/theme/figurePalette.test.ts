import { DARK_COLORS, LIGHT_COLORS } from './colors';
import { FIGURE_PALETTE, recolorFigure } from './figurePalette';

it('keeps every palette colour in the light theme', () => {
  const svg = Object.keys(FIGURE_PALETTE).join(' ');

  expect(recolorFigure(svg, LIGHT_COLORS)).toBe(svg);
});

it('maps a lowercase palette colour to the dark theme', () => {
  expect(recolorFigure('fill="#1a1a2e"', DARK_COLORS)).toBe(`fill="${DARK_COLORS.textPrimary}"`);
});
