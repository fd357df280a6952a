import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING, type Tone, TONES } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { useTheme } from './theme';

type Props = {
  tone: Tone;
  icon: LucideIcon;
  title: string;
  message?: string;
  children?: ReactNode;
};

/** A tinted box for a callout, a verdict or an inline error. */
export function Notice({ tone, icon, title, message, children }: Props): ReactElement {
  const { colors } = useTheme();
  const { text, container } = TONES[tone];
  return (
    <View style={[styles.box, { backgroundColor: colors[container] }]}>
      <View style={styles.titleRow}>
        <Icon icon={icon} color={text} size={18} />
        <AppText variant="label" color={text} style={styles.title}>
          {title}
        </AppText>
      </View>
      {message !== undefined && <AppText>{message}</AppText>}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { gap: SPACING.sm, padding: SPACING.lg, borderRadius: RADII.medium },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});
