import { useWindowDimensions } from 'react-native';

import { MAX_CHROME_FONT_SCALE } from '@/constants/theme';

/** Returns true when the system font is too large for texts to share a row on a phone. */
export function useIsTextEnlarged(): boolean {
  return useWindowDimensions().fontScale > MAX_CHROME_FONT_SCALE;
}
