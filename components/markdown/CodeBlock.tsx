import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { createStyleHook } from '@/components/ui/theme';
import { SPACING } from '@/constants/theme';
import { highlightCode } from '@/domain/markdown/highlightCode';

import { breakLigatures, CODE_FONT } from './codeFont';
import { HorizontalScroll } from './HorizontalScroll';

export function CodeBlock({ code, language }: { code: string; language: string }): ReactElement {
  const styles = useStyles();
  return (
    <HorizontalScroll isFramed contentStyle={styles.content}>
      <Text style={styles.code}>
        {highlightCode(code, language).map(({ kind, text }, index) => (
          <Text key={index} style={styles[kind]}>
            {breakLigatures(text)}
          </Text>
        ))}
      </Text>
    </HorizontalScroll>
  );
}

const useStyles = createStyleHook((colors) => ({
  content: { padding: SPACING.md },
  // The line is lower than the font's box-drawing glyphs, so a pseudocode bracket has no gaps.
  code: { ...CODE_FONT, fontSize: 14, lineHeight: 20 },
  plain: { color: colors.textPrimary },
  keyword: { color: colors.primaryText },
  literal: { color: colors.successText },
  comment: { color: colors.textSecondary },
  bracket: { color: colors.textSecondary },
}));
