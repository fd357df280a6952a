import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import type { ItemMarker } from '@/domain/simulations/itemLocations';

import { AnswerCounts } from './AnswerCounts';

type Props = {
  isVisible: boolean;
  markers: ItemMarker[];
  onSubmit: () => void;
  onClose: () => void;
};

export function SubmitSheet({ isVisible, markers, onSubmit, onClose }: Props): ReactElement {
  const { t } = useTranslation('simulations');
  const unansweredCount = markers.filter((marker) => !marker.isAnswered).length;

  return (
    <Sheet
      isVisible={isVisible}
      title={t('submit.title')}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button variant="secondary" label={t('submit.cancel')} onPress={onClose} />
          <Button label={t('submit.confirm')} onPress={onSubmit} />
        </ButtonRow>
      }
    >
      <AnswerCounts markers={markers} />
      {unansweredCount > 0 && (
        <Notice
          tone="warning"
          icon={CircleAlert}
          title={t('submit.unanswered', { count: unansweredCount })}
          message={t('submit.unansweredHint')}
        />
      )}
      <AppText color="textSecondary">{t('submit.finalWarning')}</AppText>
    </Sheet>
  );
}
