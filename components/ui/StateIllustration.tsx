import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type Gradient, RADII, SHADOWS } from '@/constants/theme';

import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { createStyleHook } from './theme';

type Props = { icon: LucideIcon; badgeIcon?: LucideIcon; gradient?: Gradient };

export function StateIllustration({ icon, badgeIcon, gradient }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.disc}>
      <View style={styles.tile}>
        <IconTile icon={icon} gradient={gradient} size={84} />
      </View>
      {badgeIcon && (
        <View style={styles.badge}>
          <Icon icon={badgeIcon} color="textSecondary" size={22} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  disc: {
    width: 160,
    height: 160,
    alignItems: 'center',
    alignSelf: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryContainer,
    borderRadius: RADII.pill,
  },
  tile: { transform: [{ rotate: '-8deg' }] },
  badge: {
    position: 'absolute',
    right: 6,
    bottom: 10,
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
    borderRadius: RADII.pill,
    boxShadow: SHADOWS.card,
  },
}));
