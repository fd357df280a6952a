import type { ReactElement } from 'react';
import Katex from 'react-native-katex';

import { useTheme } from '@/components/ui/theme';

import type { EnlargedFormulaProps } from './FormulaViewer';

/** With no viewport tag, a WebView fits the page to its width and allows pinch zoom. */
export function EnlargedFormula({ tex, widthEm }: EnlargedFormulaProps): ReactElement {
  const { colors } = useTheme();
  const fontSizeVw = Math.min(10, 70 / widthEm);
  const pageStyle = `
    html { height: 100%; }
    body {
      display: flex; align-items: center; justify-content: center; min-height: 100%; margin: 0;
      background: ${colors.background}; color: ${colors.textPrimary}; font-size: ${fontSizeVw}vw;
    }`;

  return (
    <Katex
      // The library puts `expression` in a script element unescaped, where `</script>` would end it.
      expression={tex.replaceAll('<', '\\lt ')}
      displayMode
      output="htmlAndMathml"
      errorColor={colors.textPrimary}
      inlineStyle={pageStyle}
      style={{ backgroundColor: colors.background }}
    />
  );
}
