export const FONT_FAMILIES = {
  regular: 'Poppins_400Regular',
  italic: 'Poppins_400Regular_Italic',
  medium: 'Poppins_500Medium',
  semibold: 'Poppins_600SemiBold',
  bold: 'Poppins_700Bold',
  monospace: 'JetBrainsMono_400Regular',
} as const;

export const TYPOGRAPHY = {
  display: { fontFamily: FONT_FAMILIES.bold, fontSize: 36, lineHeight: 44 },
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 24, lineHeight: 32 },
  heading: { fontFamily: FONT_FAMILIES.bold, fontSize: 20, lineHeight: 28 },
  prompt: { fontFamily: FONT_FAMILIES.medium, fontSize: 18, lineHeight: 28 },
  subheading: { fontFamily: FONT_FAMILIES.semibold, fontSize: 16, lineHeight: 24 },
  reading: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 26 },
  label: { fontFamily: FONT_FAMILIES.semibold, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 22 },
  captionStrong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 12, lineHeight: 18 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 12, lineHeight: 18 },
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** Large text grows less than the system's setting, so that a long word still fits on one line. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.4,
  title: 1.4,
  heading: 1.6,
};
