import { useNavigation } from '@react-navigation/native';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { GRADIENTS } from '@/constants/theme';

export function ProgressRow(): ReactElement {
  const { t } = useTranslation('progress');
  const navigation = useNavigation();
  return (
    <ListRow
      title={t('title')}
      subtitle={t('subtitle')}
      leading={<IconTile icon={TrendingUp} gradient={GRADIENTS.green} />}
      onPress={() => navigation.navigate('Progress')}
    />
  );
}
