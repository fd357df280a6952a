import Camera from 'lucide-react-native/icons/camera';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Images from 'lucide-react-native/icons/images';
import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { MAX_PAGE_COUNT } from '@/domain/corrections/correctionSchemas';
import type { PhotoProblem, PhotoSource } from '@/domain/corrections/photoTypes';

type Props = {
  pageCount: number;
  isBusy: boolean;
  problem: PhotoProblem | undefined;
  /** False when the screen explains `problem` elsewhere. */
  hasProblemNotice: boolean;
  onPick: (source: PhotoSource) => void;
  onOpenSettings: () => void;
};

/** The camera and gallery buttons, with the problem of the last pick. */
export function PhotoSources({
  pageCount,
  isBusy,
  problem,
  hasProblemNotice,
  onPick,
  onOpenSettings,
}: Props): ReactElement {
  const { t } = useTranslation('corrections');
  const isDisabled = isBusy || pageCount >= MAX_PAGE_COUNT;
  const counts = { pageCount, maxPageCount: MAX_PAGE_COUNT };

  return (
    <Card>
      <ListRow
        title={t('photos.add')}
        subtitle={isBusy ? t('photos.preparing') : t('photos.count', counts)}
        leading={<IconTile icon={ScanText} />}
      />
      {problem && hasProblemNotice && (
        <View role="alert">
          <Notice
            tone="warning"
            icon={CircleAlert}
            title={t(`photos.problems.${problem}.title`)}
            message={t(`photos.problems.${problem}.message`, counts)}
          />
        </View>
      )}
      {problem === 'cameraDenied' && (
        <Button label={t('photos.useGallery')} onPress={() => onPick('gallery')} />
      )}
      {problem === 'galleryDenied' && (
        <Button label={t('photos.openSettings')} onPress={onOpenSettings} />
      )}
      <ButtonRow>
        <Button
          variant="secondary"
          icon={Camera}
          label={t('photos.camera')}
          isDisabled={isDisabled}
          onPress={() => onPick('camera')}
        />
        <Button
          variant="secondary"
          icon={Images}
          label={t('photos.gallery')}
          isDisabled={isDisabled}
          onPress={() => onPick('gallery')}
        />
      </ButtonRow>
    </Card>
  );
}
