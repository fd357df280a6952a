import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';

import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { createStyleHook } from './theme';
import { Touchable } from './Touchable';

type Props = {
  role: 'checkbox' | 'radio';
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  isSelected: boolean;
  onPress: () => void;
};

export function SelectableRow({ role, isSelected, onPress, ...rowProps }: Props): ReactElement {
  const styles = useStyles();
  const mark = (
    <View style={[styles.mark, styles[role], isSelected && styles.selectedMark]}>
      {isSelected && <Icon icon={Check} color="onPrimary" size={15} strokeWidth={3} />}
    </View>
  );

  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <ListRow {...rowProps} trailing={mark} />
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: {
    justifyContent: 'center',
    padding: SPACING.md,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: RADII.medium,
    borderWidth: 2,
  },
  selectedRow: { backgroundColor: colors.primaryContainer, borderColor: colors.primaryText },
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: colors.borderStrong,
    borderWidth: 2,
  },
  checkbox: { borderRadius: 8 },
  radio: { borderRadius: RADII.pill },
  selectedMark: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
