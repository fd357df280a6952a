import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { type ColorToken, type TextVariant, TYPOGRAPHY } from '@/constants/theme';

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
  style,
  ...textProps
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      {...textProps}
      style={[TYPOGRAPHY[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}
