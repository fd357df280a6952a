import FileDown from 'lucide-react-native/icons/file-down';
import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';

type Props = { onCreate: () => void; onImport: () => void };

export function NoPacksCard({ onCreate, onImport }: Props): ReactElement {
  const { t } = useTranslation('packs');
  return (
    <Card>
      <ListRow
        title={t('noPacks.title')}
        subtitle={t('noPacks.message')}
        leading={<IconTile icon={Layers} />}
      />
      <ButtonRow>
        <Button
          variant="secondary"
          size="compact"
          icon={Plus}
          label={t('noPacks.create')}
          onPress={onCreate}
        />
        <Button
          variant="secondary"
          size="compact"
          icon={FileDown}
          label={t('noPacks.importDeck')}
          onPress={onImport}
        />
      </ButtonRow>
    </Card>
  );
}
