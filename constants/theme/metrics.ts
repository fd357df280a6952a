export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADII = { small: 12, medium: 16, card: 18, sheet: 24, pill: 999 } as const;

export const DURATIONS_MS = { fast: 150, normal: 220, slow: 300 } as const;

export const SHADOWS = {
  card: '0 4px 14px rgba(45, 32, 104, 0.05)',
  raised: '0 8px 18px rgba(85, 70, 201, 0.26)',
} as const;

export const MIN_TOUCH_TARGET = 44;
export const MAX_READING_WIDTH = 720;
export const MAX_GRID_WIDTH = 1040;

/** Below this window width, large titles and rings shrink so that the text beside them fits. */
export const NARROW_LAYOUT_MAX_WIDTH = 360;

/** From this window width, a side rail replaces the tab bar and lists become grids. */
export const WIDE_LAYOUT_MIN_WIDTH = 768;

/** Limits enlarged text in fixed bars and rings, so that the content keeps its room. */
export const MAX_CHROME_FONT_SCALE = 1.3;
