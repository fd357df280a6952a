import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import type { Gradient } from '@/constants/theme';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

type Props = ViewProps & { gradient: Gradient };

export function GradientView({ gradient, ...viewProps }: Props): ReactElement {
  return <LinearGradient {...viewProps} colors={gradient} start={TOP_LEFT} end={BOTTOM_RIGHT} />;
}
