import { useLayoutEffect } from 'react';
import { useColorScheme } from 'react-native';

import { i18n } from '@/locales/i18n';
import { selectProfile } from '@/store/profile/profile';

import { useAppSelector } from './useStore';

/** Applies the profile's language, and resolves its theme preference. */
export function useAppearance(): { isDark: boolean } {
  const language = useAppSelector((state) => selectProfile(state).language);
  const themePreference = useAppSelector((state) => selectProfile(state).themePreference);
  const systemScheme = useColorScheme();

  useLayoutEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [language]);

  const scheme = themePreference === 'system' ? systemScheme : themePreference;
  return { isDark: scheme === 'dark' };
}
