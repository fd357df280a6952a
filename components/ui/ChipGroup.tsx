import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';

import { AppText } from './AppText';
import { createStyleHook, useTheme } from './theme';
import { Touchable } from './Touchable';
import { useSelectedChipScroll } from './useSelectedChipScroll';

type Props<Value> = {
  accessibilityLabel: string;
  /** `color` fills the selected chip, and defaults to the primary colour. */
  options: readonly { value: Value; label: string; color?: string }[];
  selectedValue: Value | undefined;
  onSelect: (value: Value) => void;
  /** `scroll` is one line that extends over the screen's gutters. */
  layout?: 'scroll' | 'wrap';
};

export function ChipGroup<Value extends string | number>({
  accessibilityLabel,
  options,
  selectedValue,
  onSelect,
  layout = 'scroll',
}: Props<Value>): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { scrollViewRef, setChipLayout, setViewportWidth } = useSelectedChipScroll(selectedValue);

  const chips = (
    <View role="radiogroup" aria-label={accessibilityLabel} style={[styles.group, styles[layout]]}>
      {options.map(({ value, label, color = colors.primary }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            onLayout={(event) => setChipLayout(value, event.nativeEvent.layout)}
            style={[styles.chip, isSelected && { backgroundColor: color, borderColor: color }]}
          >
            <AppText variant="label" color={isSelected ? 'onPrimary' : 'textPrimary'}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );

  if (layout === 'wrap') {
    return chips;
  }
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      onLayout={(event) => setViewportWidth(event.nativeEvent.layout.width)}
      style={styles.scrollView}
    >
      {chips}
    </ScrollView>
  );
}

const useStyles = createStyleHook((colors) => ({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  group: { flexDirection: 'row', gap: SPACING.sm },
  scroll: { paddingHorizontal: SPACING.lg },
  wrap: { flexWrap: 'wrap' },
  chip: {
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
}));
