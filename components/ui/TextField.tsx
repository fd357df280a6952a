import type { ReactElement, Ref } from 'react';
import { type TextInput as NativeTextInput, StyleSheet, View } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { RADII, SPACING } from '@/constants/theme';

import { AppText } from './AppText';

/** Paper animates its floating label on each keystroke, although this field has none. */
const THEME_WITHOUT_ANIMATION = { animation: { scale: 0 } };

type Props = Omit<TextInputProps, 'label' | 'error' | 'mode' | 'ref'> & {
  label: string;
  /** Keeps `label` for screen readers only, as in a search field. */
  isLabelHidden?: boolean;
  helperText?: string;
  errorText?: string;
  ref?: Ref<NativeTextInput>;
};

export function TextField({
  label,
  isLabelHidden = false,
  helperText,
  errorText,
  style,
  ...inputProps
}: Props): ReactElement {
  const hasError = errorText !== undefined;
  const caption = errorText ?? helperText;

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="caption" color="textSecondary">
          {label}
        </AppText>
      )}
      <TextInput
        mode="outlined"
        theme={THEME_WITHOUT_ANIMATION}
        aria-label={label}
        error={hasError}
        outlineStyle={styles.outline}
        contentStyle={inputProps.multiline && styles.multilineContent}
        style={[inputProps.multiline && styles.multiline, style]}
        {...inputProps}
      />
      {caption !== undefined && (
        <AppText
          aria-live={hasError ? 'polite' : 'off'}
          variant="caption"
          color={hasError ? 'errorText' : 'textSecondary'}
        >
          {caption}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  outline: { borderRadius: RADII.medium },
  multiline: { minHeight: 140 },
  multilineContent: { paddingTop: SPACING.md, paddingBottom: SPACING.md },
});
