import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle } from 'react-native-progress';

import { AppText } from '@/components/ui/AppText';
import { useTheme } from '@/components/ui/theme';
import { SPACING, TYPOGRAPHY } from '@/constants/theme';

type Props = {
  label: string;
  /** From 0 to 1. */
  progress: number;
};

export function ImportProgress({ label, progress }: Props): ReactElement {
  const { colors } = useTheme();
  const percentage = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.container}
    >
      {/* An animation would compete with the import for the JavaScript thread. */}
      <Circle
        animated={false}
        progress={progress}
        size={148}
        thickness={12}
        borderWidth={0}
        strokeCap="round"
        color={colors.primaryText}
        unfilledColor={colors.border}
        showsText
        formatText={() => `${percentage}%`}
        allowFontScaling={false}
        textStyle={styles.percentage}
      />
      <AppText variant="heading" align="center">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xl },
  percentage: { ...TYPOGRAPHY.title, fontWeight: 'normal' },
});
