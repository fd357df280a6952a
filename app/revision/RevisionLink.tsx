import { useNavigation } from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import { LinkCard } from '@/components/ui/LinkCard';
import { GRADIENTS } from '@/constants/theme';

/** `scopeId` is a subject id or a chapter id. */
export function RevisionLink({ scopeId }: { scopeId: string }): ReactElement {
  const { t } = useTranslation('revision');
  const navigation = useNavigation();
  return (
    <LinkCard
      title={t('title')}
      subtitle={t('subtitle')}
      leading={<IconTile icon={Repeat} gradient={GRADIENTS.rose} />}
      onPress={() => navigation.navigate('Revision', { scopeId })}
    />
  );
}
