import { readFileSync } from 'node:fs';
import path from 'node:path';

import { type Colors, DARK_COLORS, GRADIENTS, LIGHT_COLORS, SHADOWS } from '@/constants/theme';

/** The build writes the page's script, style sheet, fonts and logo beside the server bundle. */
export const ASSET_DIRECTORY = path.join(__dirname, 'public');

/** Part of the HTML, so that one function call returns a working page. */
export type InlineAssets = { script: string; styleSheet: string; logoUrl: string };

function formatColorVariables(colors: Colors): string {
  return Object.entries(colors)
    .map(([token, color]) => `--${token}: ${color};`)
    .join(' ');
}

const DARK_DECLARATIONS = `color-scheme: dark; ${formatColorVariables(DARK_COLORS)}`;

const THEME_CSS = `
  :root {
    ${formatColorVariables(LIGHT_COLORS)}
    --summaryGradient: linear-gradient(135deg, ${GRADIENTS.summary.join()});
    --primaryGradient: linear-gradient(135deg, ${GRADIENTS.primary.join()});
    --cardShadow: ${SHADOWS.card};
    --raisedShadow: ${SHADOWS.raised};
  }
  :root[data-theme='dark'] { ${DARK_DECLARATIONS} }
  @media (prefers-color-scheme: dark) { :root[data-theme='system'] { ${DARK_DECLARATIONS} } }
`;

function readAsset(fileName: string, encoding: BufferEncoding): string {
  return readFileSync(path.join(ASSET_DIRECTORY, fileName), encoding);
}

export function readInlineAssets(): InlineAssets {
  return {
    script: readAsset('main.js', 'utf8'),
    styleSheet: THEME_CSS + readAsset('styles.css', 'utf8'),
    logoUrl: `data:image/png;base64,${readAsset('logo.png', 'base64')}`,
  };
}
