/** Colour stops of a gradient that runs from the top left to the bottom right. */
export type Gradient = readonly [string, string, ...string[]];

export const LIGHT_COLORS = {
  background: '#F8F9FC',
  surface: '#FFFFFF',
  surfaceMuted: '#F1F1F8',
  /** A selected segment or a toast: lighter than what is under it in both themes. */
  surfaceRaised: '#FFFFFF',
  border: '#E8E8F0',
  /** The outline of an input or an unselected control, at 3:1 against `surface`. */
  borderStrong: '#8E8EA9',
  textPrimary: '#1A1A2E',
  textSecondary: '#62627F',
  primary: '#6344D4',
  primaryText: '#6344D4',
  primaryContainer: '#F0EAFF',
  successText: '#166534',
  successContainer: '#DCFCE7',
  warningText: '#92400E',
  warningContainer: '#FEF3C7',
  errorText: '#B91C1C',
  errorContainer: '#FEE2E2',
  infoText: '#1D4ED8',
  infoContainer: '#DBEAFE',
  /** Text and icons on `primary` and on gradients. */
  onPrimary: '#FFFFFF',
  onPrimaryMuted: '#F1EDFF',
  /** Tracks, pills and decoration on gradients. */
  onPrimaryOverlay: 'rgba(255, 255, 255, 0.16)',
  accent: '#FCD34D',
  backdrop: 'rgba(18, 16, 31, 0.55)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorToken = keyof Colors;

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#12101F',
  surface: '#1E1B31',
  surfaceMuted: '#28243F',
  surfaceRaised: '#3F3769',
  border: '#302C4A',
  borderStrong: '#736E96',
  textPrimary: '#F3F1FB',
  textSecondary: '#A9A5C4',
  primaryText: '#B9A9F7',
  primaryContainer: '#2D2556',
  successText: '#86EFAC',
  successContainer: '#14352A',
  warningText: '#FCD34D',
  warningContainer: '#3B2F14',
  errorText: '#FCA5A5',
  errorContainer: '#451C28',
  infoText: '#93C5FD',
  infoContainer: '#1A2B52',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};

export const GRADIENTS = {
  summary: ['#2D2068', '#4B32AF', '#6344D4'],
  night: ['#1B1140', '#2D2068', '#4B32AF'],
  primary: ['#7559DD', '#5546C9'],
  violet: ['#8E78E7', '#6344D4'],
  rose: ['#FB7185', '#E11D48'],
  blue: ['#60A5FA', '#2563EB'],
  green: ['#34D399', '#047857'],
  amber: ['#FBBF24', '#C2410C'],
  /** Light in both themes; its content uses `LIGHT_COLORS`. */
  banner: ['#FFEDD5', '#FDE68A'],
} as const satisfies Record<string, Gradient>;

/** A semantic pair of a text colour and the container colour that it is legible on. */
export const TONES = {
  primary: { text: 'primaryText', container: 'primaryContainer' },
  success: { text: 'successText', container: 'successContainer' },
  warning: { text: 'warningText', container: 'warningContainer' },
  error: { text: 'errorText', container: 'errorContainer' },
  info: { text: 'infoText', container: 'infoContainer' },
  neutral: { text: 'textSecondary', container: 'surfaceMuted' },
} as const satisfies Record<string, { text: ColorToken; container: ColorToken }>;

export type Tone = keyof typeof TONES;
