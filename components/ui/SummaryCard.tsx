import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { type Gradient, GRADIENTS, RADII, SHADOWS, SPACING } from '@/constants/theme';

import { GradientView } from './GradientView';
import { createStyleHook } from './theme';

type Props = { children: ReactNode; gradient?: Gradient; style?: StyleProp<ViewStyle> };

/** The gradient card at the top of a screen. Its content uses the `onPrimary` colours. */
export function SummaryCard({
  children,
  gradient = GRADIENTS.summary,
  style,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.shadow}>
      <GradientView gradient={gradient} style={[styles.card, style]}>
        <View style={styles.circle} />
        {children}
      </GradientView>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  shadow: { borderRadius: RADII.sheet, boxShadow: SHADOWS.raised },
  card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADII.sheet, overflow: 'hidden' },
  circle: {
    position: 'absolute',
    top: -70,
    right: -50,
    width: 160,
    height: 160,
    borderRadius: RADII.pill,
    backgroundColor: colors.onPrimaryOverlay,
    opacity: 0.5,
  },
}));
