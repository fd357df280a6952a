import { type TextStyle, useWindowDimensions } from 'react-native';

import { FONT_FAMILIES, TYPOGRAPHY } from '@/constants/theme';

/**
 * Returns a chart label font that cancels the system font scale. An axis has no room for enlarged
 * text, and the chart library's `allowFontScaling` misses the labels of the x axis.
 */
export function useAxisFont(): TextStyle {
  const { fontScale } = useWindowDimensions();
  return { fontFamily: FONT_FAMILIES.regular, fontSize: TYPOGRAPHY.caption.fontSize / fontScale };
}
