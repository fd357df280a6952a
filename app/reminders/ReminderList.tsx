import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { ReminderCard } from '@/components/reminders/ReminderCard';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { SummaryCard } from '@/components/ui/SummaryCard';
import { showToast } from '@/components/ui/toast';
import type { ReminderSettings, ReminderType } from '@/domain/reminders/reminderSettings';
import { usePushPermission } from '@/hooks/reminders/usePushPermission';
import { useReminderSettingsUpdate } from '@/hooks/reminders/useReminderSettings';
import { useAppSelector } from '@/hooks/useStore';
import { selectAvailableReminderTypes } from '@/store/reminders/scheduleReminders';

export function ReminderList({ settings }: { settings: ReminderSettings }): ReactElement {
  const { t } = useTranslation('reminders');
  const types = useAppSelector(selectAvailableReminderTypes);
  const updateSettings = useReminderSettingsUpdate();
  const { permission, requestPermission } = usePushPermission();
  const [isPermissionRequested, setIsPermissionRequested] = useState(false);

  // Android can report `denied` before the first request.
  const needsPermission = isPermissionRequested || types.some((type) => settings[type]);

  function saveSettings(changes: Partial<ReminderSettings>): void {
    updateSettings(changes).catch(() => showToast({ tone: 'error', message: t('saveFailure') }));
  }

  async function toggleReminder(type: ReminderType, isOn: boolean): Promise<void> {
    if (isOn) {
      const newPermission = await requestPermission();
      setIsPermissionRequested(true);
      if (newPermission !== 'granted') return;
    }
    saveSettings({ [type]: isOn });
  }

  return (
    <>
      {permission === 'denied' && needsPermission ? (
        <Notice
          tone="warning"
          icon={BellOff}
          title={t('denied.title')}
          message={t('denied.message')}
        >
          <Button
            size="compact"
            label={t('denied.action')}
            onPress={() => void Linking.openSettings()}
          />
        </Notice>
      ) : (
        <SummaryCard>
          <Icon icon={BellRing} color="accent" size={28} />
          <AppText role="heading" variant="heading" color="onPrimary">
            {t('intro.title')}
          </AppText>
          <AppText color="onPrimaryMuted">{t('intro.message')}</AppText>
        </SummaryCard>
      )}
      {types.map((type) => (
        <ReminderCard
          key={type}
          type={type}
          isOn={settings[type] && permission === 'granted'}
          dueCardsHour={settings.dueCardsHour}
          onToggle={(isOn) => void toggleReminder(type, isOn)}
          onDueCardsHourChange={(dueCardsHour) => saveSettings({ dueCardsHour })}
        />
      ))}
    </>
  );
}
