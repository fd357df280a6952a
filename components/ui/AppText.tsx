import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { type ColorToken, MAX_FONT_SCALES, type TextVariant, TYPOGRAPHY } from '@/constants/theme';

import { useTheme } from './theme';

type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorToken;
  align?: 'left' | 'center' | 'right';
};

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  align,
  maxFontSizeMultiplier = MAX_FONT_SCALES[variant],
  style,
  ...textProps
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      {...textProps}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[TYPOGRAPHY[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}
