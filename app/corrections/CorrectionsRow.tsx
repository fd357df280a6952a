import { useNavigation } from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useAccount } from '@/hooks/account/useAccount';

/** Profile's link to past corrections. A guest has none. */
export function CorrectionsRow(): ReactElement | null {
  const { t } = useTranslation('corrections');
  const navigation = useNavigation();
  const account = useAccount();

  if (!account) return null;
  return (
    <Card onPress={() => navigation.navigate('Corrections')}>
      <ListRow
        hasChevron
        title={t('list.title')}
        subtitle={t('list.subtitle')}
        leading={<IconTile icon={ClipboardCheck} />}
      />
    </Card>
  );
}
