import { useLayoutEffect } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';

import { i18n } from '@/locales/i18n';
import { selectProfile } from '@/store/profile/profile';

import { useAppSelector } from './useStore';

/** Applies the profile's language and theme preference, and resolves the theme. */
export function useAppearance(): { isDark: boolean } {
  const language = useAppSelector((state) => selectProfile(state).language);
  const themePreference = useAppSelector((state) => selectProfile(state).themePreference);
  const systemScheme = useColorScheme();

  useLayoutEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [language]);

  // Keyboards, pickers and share sheets follow the native colour scheme, which the web cannot set.
  useLayoutEffect(() => {
    if (Platform.OS === 'web') return;
    Appearance.setColorScheme(themePreference === 'system' ? 'unspecified' : themePreference);
  }, [themePreference]);

  const scheme = themePreference === 'system' ? systemScheme : themePreference;
  return { isDark: scheme === 'dark' };
}
