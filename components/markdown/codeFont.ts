import { Platform, type TextStyle } from 'react-native';

import { FONT_FAMILIES } from '@/constants/theme';

// JetBrains Mono draws `<=` and `!=` as single signs, which a student cannot write in the exam.
// iOS has no `no-contextual` variant, so there a zero-width non-joiner separates the characters.
const ADJACENT_OPERATOR = /[!-/:-@[-`{-~](?=[!-/:-@[-`{-~])/g;

export const CODE_FONT: TextStyle = {
  fontFamily: FONT_FAMILIES.monospace,
  fontVariant: Platform.OS === 'ios' ? undefined : ['no-contextual'],
};

export function breakLigatures(code: string): string {
  return Platform.OS === 'ios' ? code.replace(ADJACENT_OPERATOR, '$&\u200C') : code;
}
