import type { ReactElement, ReactNode } from 'react';
import { configureFonts, DefaultTheme, type MD3Theme, PaperProvider } from 'react-native-paper';

import { FONT_FAMILIES } from '@/constants/theme';

import { DARK_THEME, LIGHT_THEME, type Theme, ThemeContext } from './theme';

/** Both themes extend `DefaultTheme`, because an import of `MD3DarkTheme` bundles all of Paper. */
function buildPaperTheme({ colors, isDark }: Theme): MD3Theme {
  return {
    ...DefaultTheme,
    dark: isDark,
    fonts: configureFonts({
      config: { fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...DefaultTheme.colors,
      primary: colors.primaryText,
      background: colors.surface,
      surface: colors.surface,
      surfaceVariant: colors.surfaceMuted,
      surfaceDisabled: colors.border,
      onSurfaceDisabled: colors.borderStrong,
      onSurface: colors.textPrimary,
      onSurfaceVariant: colors.textSecondary,
      outline: colors.borderStrong,
      error: colors.errorText,
      backdrop: colors.backdrop,
      elevation: {
        ...DefaultTheme.colors.elevation,
        level2: colors.surface,
        level3: colors.surface,
      },
    },
  };
}

const LIGHT_PAPER_THEME = buildPaperTheme(LIGHT_THEME);
const DARK_PAPER_THEME = buildPaperTheme(DARK_THEME);

type Props = { isDark: boolean; children: ReactNode };

export function ThemeProvider({ isDark, children }: Props): ReactElement {
  return (
    <ThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>
      <PaperProvider theme={isDark ? DARK_PAPER_THEME : LIGHT_PAPER_THEME}>
        {children}
      </PaperProvider>
    </ThemeContext>
  );
}
