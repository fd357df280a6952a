import Check from 'lucide-react-native/icons/check';
import Layers from 'lucide-react-native/icons/layers';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardPreview } from '@/components/flashcards/CardPreview';
import { Button } from '@/components/ui/Button';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { buildExerciseCard } from '@/domain/flashcards/buildExerciseCard';
import type { CardContent } from '@/domain/records/cardSchema';
import type { ExerciseItem } from '@/hooks/exercises/useExerciseItems';

import { PackPickerSheet } from './PackPickerSheet';

type Props = Pick<ExerciseItem, 'exercise'> & Pick<CardContent, 'figuresByPath'>;

/** Makes a card from a missed exercise. */
export function ExerciseCardButton({ exercise, figuresByPath }: Props): ReactElement {
  const { t } = useTranslation('packs');
  const [card, setCard] = useState<CardContent>();
  const [isSaved, setIsSaved] = useState(false);

  return (
    <>
      <Button
        variant="text"
        icon={isSaved ? Check : Layers}
        label={t(isSaved ? 'editor.saved' : 'fromExercise.action')}
        isDisabled={isSaved}
        onPress={() => setCard(buildExerciseCard(exercise, figuresByPath))}
      />
      {card && (
        <PackPickerSheet
          cards={[card]}
          suggestedPack={{ title: t('fromExercise.packTitle'), source: 'user' }}
          onSaved={() => setIsSaved(true)}
          onClose={() => setCard(undefined)}
        >
          <SectionHeader title={t('editor.preview')} />
          <CardPreview {...card} />
        </PackPickerSheet>
      )}
    </>
  );
}
