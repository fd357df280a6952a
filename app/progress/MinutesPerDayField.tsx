import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingField } from '@/components/account/SettingField';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectMinutesPerDay, updateProfile } from '@/store/profile/profile';

const MINUTE_OPTIONS = [15, 30, 60, 120, 240].map((value) => ({ value, label: String(value) }));

export function MinutesPerDayField(): ReactElement {
  const { t } = useTranslation(['progress', 'common']);
  const dispatch = useAppDispatch();
  const selectedMinutes = useAppSelector(selectMinutesPerDay);
  const options = MINUTE_OPTIONS.map((option) => ({
    ...option,
    accessibilityLabel: t('common:minuteCount', { count: option.value }),
  }));

  return (
    <SettingField
      label={t('minutesPerDay')}
      options={options}
      selectedValue={selectedMinutes}
      onSelect={(minutesPerDay) => dispatch(updateProfile({ minutesPerDay }))}
    />
  );
}
