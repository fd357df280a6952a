import { Resvg } from '@resvg/resvg-js';

import { type Colors, DARK_COLORS, LIGHT_COLORS } from '@/constants/theme/colors';
import { recolorFigure } from '@/constants/theme/figurePalette';

import { BOLD_FONT_FILE, ITALIC_FONT_FILE, REGULAR_FONT_FILE } from '../fontFiles';

const FIGURE_WIDTH_PX = 640;
const MARGIN_PX = 24;
const COLUMN_WIDTH_PX = FIGURE_WIDTH_PX + 2 * MARGIN_PX;

const FONT_OPTIONS = {
  fontFiles: [REGULAR_FONT_FILE, ITALIC_FONT_FILE, BOLD_FONT_FILE],
  loadSystemFonts: false,
  defaultFontFamily: 'Poppins',
};

/** Stacks the figures in one theme. An outline marks each viewBox, where the app clips. */
function drawColumn(svgs: readonly string[], colors: Colors): { markup: string; height: number } {
  let markup = `<rect width="${COLUMN_WIDTH_PX}" height="100%" fill="${colors.surface}"/>`;
  let y = MARGIN_PX;
  for (const svg of svgs) {
    const image = new Resvg(recolorFigure(svg, colors), {
      font: FONT_OPTIONS,
      fitTo: { mode: 'width', value: FIGURE_WIDTH_PX },
    }).render();
    const bounds = `x="${MARGIN_PX}" y="${y}" width="${image.width}" height="${image.height}"`;
    markup += `<image ${bounds} href="data:image/png;base64,${image.asPng().toString('base64')}"/>`;
    markup += `<rect ${bounds} fill="none" stroke="${colors.border}"/>`;
    y += image.height + MARGIN_PX;
  }
  return { markup, height: y };
}

/** Returns a PNG with a row per figure: the light theme on the left, the dark on the right. */
export function renderContactSheet(svgs: readonly string[]): Buffer {
  const lightColumn = drawColumn(svgs, LIGHT_COLORS);
  const darkColumn = drawColumn(svgs, DARK_COLORS);
  const size = `width="${2 * COLUMN_WIDTH_PX}" height="${lightColumn.height}"`;
  const sheet = `<svg xmlns="http://www.w3.org/2000/svg" ${size}>
    ${lightColumn.markup}
    <g transform="translate(${COLUMN_WIDTH_PX})">${darkColumn.markup}</g>
  </svg>`;
  return new Resvg(sheet, { font: FONT_OPTIONS }).render().asPng();
}
