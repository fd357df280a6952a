import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/ui/ScreenHeader';

export function CompetitionHeader({ trailing }: { trailing?: ReactNode }): ReactElement {
  const { t } = useTranslation(['competition', 'common']);
  const navigation = useNavigation();
  return (
    <ScreenHeader
      title={t('title')}
      subtitle={t('common:subjects.romanian')}
      trailing={trailing}
      onBack={navigation.goBack}
    />
  );
}
