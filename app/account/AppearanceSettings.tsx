import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingField } from '@/components/account/SettingField';
import { Card } from '@/components/ui/Card';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectProfile, updateProfile } from '@/store/profile/profile';

const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

/** Each language is named in itself, so these labels are not translated. */
const LANGUAGE_OPTIONS = [
  { value: 'ro', label: 'Română' },
  { value: 'en', label: 'English' },
] as const;

export function AppearanceSettings(): ReactElement {
  const { t } = useTranslation('profile');
  const dispatch = useAppDispatch();
  const profile = useAppSelector(selectProfile);

  return (
    <Card>
      <SettingField
        label={t('theme')}
        options={THEME_PREFERENCES.map((value) => ({ value, label: t(`themes.${value}`) }))}
        selectedValue={profile.themePreference}
        onSelect={(themePreference) => dispatch(updateProfile({ themePreference }))}
      />
      <SettingField
        label={t('language')}
        hint={t('languageHint')}
        options={LANGUAGE_OPTIONS}
        selectedValue={profile.language}
        onSelect={(language) => dispatch(updateProfile({ language }))}
      />
    </Card>
  );
}
