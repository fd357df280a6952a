import { readFileSync, writeFileSync } from 'node:fs';

import { Resvg } from '@resvg/resvg-js';

import { GRADIENTS } from '@/constants/theme';

type IconSpec = {
  fileName: string;
  pixelSize: number;
  logoPercent: number;
  hasBackground: boolean;
};

const ICON_SPECS: IconSpec[] = [
  { fileName: 'icon.png', pixelSize: 1024, logoPercent: 68, hasBackground: true },
  { fileName: 'icon-small.png', pixelSize: 192, logoPercent: 72, hasBackground: true },
  // Android masks an adaptive icon to its central 61%.
  { fileName: 'adaptive-icon.png', pixelSize: 1024, logoPercent: 50, hasBackground: false },
  // Android draws only the alpha channel of a notification icon.
  { fileName: 'notification-icon.png', pixelSize: 96, logoPercent: 100, hasBackground: false },
];

function renderIcon({ pixelSize, logoPercent, hasBackground }: IconSpec): Buffer {
  const [startColor, , endColor] = GRADIENTS.summary;
  const margin = (100 - logoPercent) / 2;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
      <linearGradient id="background" x2="1" y2="1">
        <stop stop-color="${startColor}"/><stop offset="1" stop-color="${endColor}"/>
      </linearGradient>
      <rect width="100" height="100" fill="${hasBackground ? 'url(#background)' : 'none'}"/>
      <g transform="translate(${margin} ${margin}) scale(${logoPercent / 100})">
        ${readFileSync('assets/logo.svg', 'utf8')}
      </g>
    </svg>`;
  return new Resvg(svg, { fitTo: { mode: 'width', value: pixelSize } }).render().asPng();
}

for (const spec of ICON_SPECS) {
  writeFileSync(`assets/${spec.fileName}`, renderIcon(spec));
}
