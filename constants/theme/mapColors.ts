const LIGHT_MAP_COLORS = {
  sea: '#DCEBFB',
  outerLand: '#FFFFFF',
  outerBorder: '#D5D5E2',
  area: '#A9E2D5',
  areaBorder: '#3F9485',
  base: '#C2EADF',
  baseBorder: '#7FC0B1',
  river: '#2B74D6',
  marker: '#0F766E',
  mountains: '#CDA37C',
  hills: '#EFCB93',
  plateau: '#F7E9AE',
  plain: '#C6E6B1',
  reliefBorder: '#86694A',
  selected: '#6344D4',
  correct: '#15803D',
  incorrect: '#DC2626',
  gridLine: '#CFCFDE',
  /** Translucent, so that the grid lines show through the bars. */
  precipitation: 'rgba(59, 130, 246, 0.5)',
  temperature: '#C81E1E',
};

type MapColors = typeof LIGHT_MAP_COLORS;

const DARK_MAP_COLORS: MapColors = {
  sea: '#15213D',
  outerLand: '#26233B',
  outerBorder: '#454063',
  area: '#1D5C57',
  areaBorder: '#62B8AA',
  base: '#1C4446',
  baseBorder: '#35706C',
  river: '#74B3FB',
  marker: '#5EEAD4',
  mountains: '#5F422C',
  hills: '#7C6135',
  plateau: '#6B6A38',
  plain: '#315739',
  reliefBorder: '#D2BC9B',
  selected: '#B9A9F7',
  correct: '#4ADE80',
  incorrect: '#F87171',
  gridLine: '#4A4568',
  precipitation: 'rgba(76, 145, 250, 0.55)',
  temperature: '#FCA5A5',
};

export function getMapColors(isDark: boolean): MapColors {
  return isDark ? DARK_MAP_COLORS : LIGHT_MAP_COLORS;
}
