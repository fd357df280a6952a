import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { type Colors, DARK_COLORS, LIGHT_COLORS } from '@/constants/theme';

export type Theme = { colors: Colors; isDark: boolean };

export const LIGHT_THEME: Theme = { colors: LIGHT_COLORS, isDark: false };
export const DARK_THEME: Theme = { colors: DARK_COLORS, isDark: true };

export const ThemeContext = createContext<Theme>(LIGHT_THEME);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet of the current theme. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(buildStyles(DARK_COLORS));

  return function useStyles(): Styles {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
