import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SPACING } from '@/constants/theme';

type Props<Value> = {
  label: string;
  hint?: string;
  options: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
};

export function SettingField<Value extends string | number>({
  label,
  hint,
  ...controlProps
}: Props<Value>): ReactElement {
  return (
    <View style={styles.field}>
      <ListRow title={label} subtitle={hint} />
      <SegmentedControl accessibilityLabel={label} {...controlProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
});
