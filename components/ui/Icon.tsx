import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '@/constants/theme';

import { useTheme } from './theme';

type Props = { icon: LucideIcon; color?: ColorToken; size?: number; strokeWidth?: number };

/** A decorative icon: the control or text beside it carries the accessible name. */
export function Icon({
  icon: Glyph,
  color = 'textPrimary',
  size = 20,
  strokeWidth = 2,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={strokeWidth} />
    </View>
  );
}
