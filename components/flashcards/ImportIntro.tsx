import FileDown from 'lucide-react-native/icons/file-down';
import ImageOff from 'lucide-react-native/icons/image-off';
import Sigma from 'lucide-react-native/icons/sigma';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { StateView } from '@/components/ui/StateView';
import { GRADIENTS } from '@/constants/theme';

export function ImportIntro(): ReactElement {
  const { t } = useTranslation('ankiImport');
  return (
    <StateView
      icon={FileDown}
      gradient={GRADIENTS.blue}
      title={t('intro.title')}
      message={t('intro.message')}
    >
      <Card>
        <ListRow
          leading={<IconTile icon={Sigma} gradient={GRADIENTS.green} />}
          title={t('intro.includedTitle')}
          subtitle={t('intro.includedMessage')}
        />
        <ListRow
          leading={<IconTile icon={ImageOff} gradient={GRADIENTS.amber} />}
          title={t('intro.excludedTitle')}
          subtitle={t('intro.excludedMessage')}
        />
      </Card>
    </StateView>
  );
}
