import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type Gradient, GRADIENTS } from '@/constants/theme';

import { GradientView } from './GradientView';
import { Icon } from './Icon';

type Props = { icon: LucideIcon; gradient?: Gradient; size?: number };

export function IconTile({ icon, gradient = GRADIENTS.violet, size = 44 }: Props): ReactElement {
  return (
    <GradientView
      gradient={gradient}
      style={[styles.tile, { width: size, height: size, borderRadius: size * 0.3 }]}
    >
      <Icon icon={icon} color="onPrimary" size={size / 2} />
    </GradientView>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
