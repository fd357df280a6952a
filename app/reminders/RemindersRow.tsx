import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/components/account/ActionRow';
import { Card } from '@/components/ui/Card';
import { GRADIENTS } from '@/constants/theme';

export function RemindersRow(): ReactElement {
  const { t } = useTranslation('reminders');
  const navigation = useNavigation();
  return (
    <Card>
      <ActionRow
        title={t('title')}
        subtitle={t('subtitle')}
        icon={Bell}
        gradient={GRADIENTS.amber}
        onPress={() => navigation.navigate('Reminders')}
      />
    </Card>
  );
}
