import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type Gradient, RADII, SHADOWS } from '@/constants/theme';

import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { createStyleHook } from './theme';

const REGULAR_SIZES = { disc: 160, tile: 84, badge: 48, badgeIcon: 22 };
const COMPACT_SIZES = { disc: 96, tile: 52, badge: 32, badgeIcon: 16 };

type Props = { icon: LucideIcon; badgeIcon?: LucideIcon; gradient?: Gradient; isCompact: boolean };

export function StateIllustration({ icon, badgeIcon, gradient, isCompact }: Props): ReactElement {
  const styles = useStyles();
  const sizes = isCompact ? COMPACT_SIZES : REGULAR_SIZES;
  return (
    <View style={[styles.disc, { width: sizes.disc, height: sizes.disc }]}>
      <View style={styles.tile}>
        <IconTile icon={icon} gradient={gradient} size={sizes.tile} />
      </View>
      {badgeIcon && (
        <View style={[styles.badge, { width: sizes.badge, height: sizes.badge }]}>
          <Icon icon={badgeIcon} color="textSecondary" size={sizes.badgeIcon} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  disc: {
    alignItems: 'center',
    alignSelf: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryContainer,
    borderRadius: RADII.pill,
  },
  tile: { transform: [{ rotate: '-8deg' }] },
  badge: {
    position: 'absolute',
    right: '4%',
    bottom: '6%',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
    borderRadius: RADII.pill,
    boxShadow: SHADOWS.card,
  },
}));
