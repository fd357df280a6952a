import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import type { Exercise } from '@/domain/exercises/exerciseSchema';

import { EarlierAnswerList } from './EarlierAnswerList';

type Props = { exercise: Exercise; attemptCount: number };

/** Opens a sheet with the texts of the graded attempts at `exercise`. */
export function EarlierAnswers({ exercise, attemptCount }: Props): ReactElement | null {
  const { t } = useTranslation('exercises');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (attemptCount === 0) return null;

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  function closeSheet(): void {
    setIsSheetVisible(false);
  }

  return (
    <>
      <Card onPress={openSheet}>
        <ListRow
          hasChevron
          title={t('earlierAnswers.title')}
          subtitle={t('earlierAnswers.attemptCount', { count: attemptCount })}
          leading={<IconTile icon={RotateCcwClock} />}
        />
      </Card>
      <Sheet isVisible={isSheetVisible} title={t('earlierAnswers.title')} onClose={closeSheet}>
        <EarlierAnswerList exercise={exercise} onReuse={closeSheet} />
      </Sheet>
    </>
  );
}
