import HardDrive from 'lucide-react-native/icons/hard-drive';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Notice } from '@/components/ui/Notice';
import { useTheme } from '@/components/ui/theme';
import { showToast } from '@/components/ui/toast';
import { useAppSelector } from '@/hooks/useStore';
import { i18n } from '@/locales/i18n';
import { selectHasDamagedData, selectSaveStatus } from '@/store/persistence/storageStatusSlice';

/** Tells the student about damaged data once, and about a failed write until a retry succeeds. */
export function StorageAlerts(): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const hasSaveFailed = useAppSelector((state) => selectSaveStatus(state) === 'failed');
  const hasDamagedData = useAppSelector(selectHasDamagedData);

  useEffect(() => {
    if (hasDamagedData) showToast({ tone: 'error', message: i18n.t('damagedData') });
  }, [hasDamagedData]);

  if (!hasSaveFailed) return null;
  return (
    <SafeAreaView
      role="alert"
      edges={['bottom']}
      style={{ backgroundColor: colors.errorContainer }}
    >
      <Notice
        tone="error"
        icon={HardDrive}
        title={t('saveFailure.title')}
        message={t('saveFailure.message')}
      />
    </SafeAreaView>
  );
}
