import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { createStyleHook } from '@/components/ui/theme';
import { FONT_FAMILIES, SPACING, type TextVariant, TYPOGRAPHY } from '@/constants/theme';

import { breakLigatures, CODE_FONT } from './codeFont';
import type { TextSpan } from './spans';

const CODE_FONT_SCALE = 0.92;

type Props = { span: TextSpan; variant: TextVariant };

/** A run of text inside an `AppText` of `variant`. */
export function StyledSpan({ span, variant }: Props): ReactNode {
  const styles = useStyles();
  if (span.style === 'regular') return span.text;
  if (span.style !== 'code') return <Text style={styles[span.style]}>{span.text}</Text>;

  const fontSize = TYPOGRAPHY[variant].fontSize * CODE_FONT_SCALE;
  return <Text style={[styles.code, { fontSize }]}>{breakLigatures(span.text)}</Text>;
}

const useStyles = createStyleHook((colors) => ({
  strong: { fontFamily: FONT_FAMILIES.semibold },
  emphasis: { fontFamily: FONT_FAMILIES.italic },
  code: {
    ...CODE_FONT,
    color: colors.textPrimary,
    backgroundColor: colors.surfaceMuted,
    borderRadius: SPACING.xs,
  },
  blank: {
    fontFamily: FONT_FAMILIES.semibold,
    color: colors.primaryText,
    backgroundColor: colors.primaryContainer,
    borderRadius: SPACING.sm,
  },
  placeholder: { backgroundColor: colors.border, borderRadius: SPACING.sm },
}));
