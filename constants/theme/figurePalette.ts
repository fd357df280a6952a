import type { Colors, ColorToken } from './colors';

/** The colours that a figure's source may use, and the token that each is drawn with. */
export const FIGURE_PALETTE: Readonly<Record<string, ColorToken>> = {
  '#1A1A2E': 'textPrimary',
  '#62627F': 'textSecondary',
  '#FFFFFF': 'surface',
  '#E8E8F0': 'border',
  '#6344D4': 'primaryText',
  '#F0EAFF': 'primaryContainer',
  '#1D4ED8': 'infoText',
  '#DBEAFE': 'infoContainer',
  '#166534': 'successText',
  '#DCFCE7': 'successContainer',
  '#92400E': 'warningText',
  '#FEF3C7': 'warningContainer',
  '#B91C1C': 'errorText',
  '#FEE2E2': 'errorContainer',
};

/** Replaces each palette colour in `svg` with the value of its token in `colors`. */
export function recolorFigure(svg: string, colors: Colors): string {
  return svg.replace(/#[0-9a-f]{6}\b/gi, (hexColor) => {
    const token = FIGURE_PALETTE[hexColor.toUpperCase()];
    return token ? colors[token] : hexColor;
  });
}
