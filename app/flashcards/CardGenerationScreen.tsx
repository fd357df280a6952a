import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '@/app/navigation/routeTypes';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import {
  EMPTY_GENERATION,
  selectCardGeneration,
  updateCardGeneration,
} from '@/store/flashcards/cardGenerations';

import { DraftCardsStep } from './DraftCardsStep';
import { GenerationNotesStep } from './GenerationNotesStep';

const PASTED_NOTES_ID = 'pastedNotes';

export function CardGenerationScreen({
  navigation,
  route,
}: StackScreenProps<'CardGeneration'>): ReactElement {
  const { t } = useTranslation('cardGeneration');
  const dispatch = useAppDispatch();
  const generationId = route.params?.lessonId ?? PASTED_NOTES_ID;
  const { notes, draftCards } = useAppSelector((state) =>
    selectCardGeneration(state, generationId),
  );
  const header = <ScreenHeader title={t('title')} onBack={navigation.goBack} />;

  if (draftCards.length === 0) {
    return <GenerationNotesStep header={header} generationId={generationId} notes={notes ?? ''} />;
  }
  return (
    <DraftCardsStep
      header={header}
      draftCards={draftCards}
      packTitle={t('packTitle')}
      onChange={(cards) => dispatch(updateCardGeneration(generationId, { draftCards: cards }))}
      onSaved={(packId) => {
        dispatch(updateCardGeneration(generationId, EMPTY_GENERATION));
        navigation.replace('Pack', { packId });
      }}
    />
  );
}
