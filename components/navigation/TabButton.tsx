import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { GradientView } from '@/components/ui/GradientView';
import { Icon } from '@/components/ui/Icon';
import { createStyleHook } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { GRADIENTS, RADII, SHADOWS, SPACING } from '@/constants/theme';

/** Five labels fit a 320-wide bar up to this scale. */
const MAX_LABEL_FONT_SCALE = 1.1;

type Props = {
  icon: LucideIcon;
  label: string;
  isSelected: boolean;
  isRaised: boolean;
  onPress: () => void;
};

export function TabButton({ icon, label, isSelected, isRaised, onPress }: Props): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'primaryText' : 'textSecondary';

  return (
    <Touchable role="tab" aria-selected={isSelected} onPress={onPress} style={styles.button}>
      <View style={[styles.iconSlot, isSelected && !isRaised && styles.selectedIconSlot]}>
        {isRaised ? (
          <View style={styles.raisedRim}>
            <GradientView gradient={GRADIENTS.primary} style={styles.raisedDisc}>
              <Icon icon={icon} color="onPrimary" size={26} />
            </GradientView>
          </View>
        ) : (
          <Icon icon={icon} color={color} size={22} />
        )}
      </View>
      <AppText
        variant="captionStrong"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: SPACING.xs },
  iconSlot: {
    width: 50,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.medium,
  },
  selectedIconSlot: { backgroundColor: colors.primaryContainer },
  raisedRim: {
    position: 'absolute',
    bottom: -2,
    padding: SPACING.xs,
    backgroundColor: colors.surface,
    borderRadius: RADII.pill,
    boxShadow: SHADOWS.raised,
  },
  raisedDisc: {
    width: 50,
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
}));
