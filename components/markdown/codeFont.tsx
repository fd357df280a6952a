import type { ReactNode } from 'react';
import { Platform, Text, type TextStyle } from 'react-native';

import { FONT_FAMILIES } from '@/constants/theme';

// JetBrains Mono draws `<=` and `!=` as single signs, which a student cannot write in the exam.
// React Native's renderer drops the `no-contextual` variant that prevents this on the web.
const ADJACENT_OPERATOR = /[!-/:-@[-`{-~](?=[!-/:-@[-`{-~])/g;
const ZERO_WIDTH_NON_JOINER = '\u200C';

export const CODE_FONT: TextStyle = {
  fontFamily: FONT_FAMILIES.monospace,
  fontVariant: Platform.OS === 'web' ? ['no-contextual'] : undefined,
};

export function breakLigatures(code: string): ReactNode {
  if (Platform.OS === 'web') return code;

  const separatedCode = code.replace(ADJACENT_OPERATOR, `$&${ZERO_WIDTH_NON_JOINER}`);
  if (Platform.OS === 'ios' || separatedCode === code) return separatedCode;

  // Android forms these ligatures across a non-joiner, but shapes each nested Text separately.
  return separatedCode
    .split(ZERO_WIDTH_NON_JOINER)
    .map((fragment, index) => <Text key={index}>{fragment}</Text>);
}
