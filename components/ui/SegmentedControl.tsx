import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';

import { AppText } from './AppText';
import { createStyleHook } from './theme';
import { Touchable } from './Touchable';

type Props<Value> = {
  accessibilityLabel: string;
  options: readonly { value: Value; label: string; accessibilityLabel?: string }[];
  selectedValue: Value | undefined;
  onSelect: (value: Value) => void;
};

export function SegmentedControl<Value extends string | number>({
  accessibilityLabel,
  options,
  selectedValue,
  onSelect,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.accessibilityLabel}
            onPress={() => onSelect(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <AppText
              variant="label"
              color={isSelected ? 'primaryText' : 'textSecondary'}
              align="center"
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    backgroundColor: colors.border,
    borderRadius: RADII.medium,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.small,
  },
  selectedSegment: { backgroundColor: colors.surfaceRaised },
}));
