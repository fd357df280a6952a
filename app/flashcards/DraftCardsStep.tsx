import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QuestionActions } from '@/components/exercises/QuestionActions';
import { DraftCardItem } from '@/components/flashcards/DraftCardItem';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Screen } from '@/components/ui/Screen';
import { parseCardSides } from '@/domain/flashcards/textValidation';
import type { DraftCard } from '@/domain/records/cardGenerationSchema';
import type { CardContent } from '@/domain/records/cardSchema';

import { PackPickerSheet } from './PackPickerSheet';

type Props = {
  header: ReactElement;
  draftCards: DraftCard[];
  packTitle: string;
  onChange: (draftCards: DraftCard[]) => void;
  onSaved: (packId: string) => void;
};

/** The generated cards, of which the accepted ones are saved to a pack. */
export function DraftCardsStep({
  header,
  draftCards,
  packTitle,
  onChange,
  onSaved,
}: Props): ReactElement {
  const { t } = useTranslation(['cardGeneration', 'common']);
  const [openDialog, setOpenDialog] = useState<'packPicker' | 'discardAll'>();
  const acceptedCards = draftCards.filter(({ isAccepted }) => isAccepted);
  const validCards = acceptedCards
    .flatMap((card) => parseCardSides(card) ?? [])
    .map((sides): CardContent => ({ ...sides, textFormat: 'plain' }));
  const hasInvalidCard = validCards.length < acceptedCards.length;

  function replaceCard(changedCard: DraftCard): void {
    onChange(draftCards.map((card) => (card.id === changedCard.id ? changedCard : card)));
  }

  const footer = (
    <QuestionActions hint={hasInvalidCard ? t('drafts.incomplete') : undefined}>
      <Button
        label={t('drafts.accept', {
          cards: t('common:cardCount', { count: acceptedCards.length }),
        })}
        isDisabled={acceptedCards.length === 0 || hasInvalidCard}
        onPress={() => setOpenDialog('packPicker')}
      />
    </QuestionActions>
  );

  return (
    <Screen header={header} footer={footer}>
      <AppText color="textSecondary">{t('drafts.intro')}</AppText>
      {draftCards.map((card, index) => (
        <DraftCardItem key={card.id} card={card} cardNumber={index + 1} onChange={replaceCard} />
      ))}
      <Button
        variant="text"
        label={t('drafts.discardAll')}
        onPress={() => setOpenDialog('discardAll')}
      />
      <ConfirmDialog
        isDestructive
        isVisible={openDialog === 'discardAll'}
        icon={Trash}
        title={t('drafts.discardTitle')}
        message={t('drafts.discardMessage')}
        confirmLabel={t('drafts.discardConfirm')}
        onConfirm={() => onChange([])}
        onCancel={() => setOpenDialog(undefined)}
      />
      {openDialog === 'packPicker' && (
        <PackPickerSheet
          cards={validCards}
          suggestedPack={{ title: packTitle, source: 'generated' }}
          onSaved={onSaved}
          onClose={() => setOpenDialog(undefined)}
        />
      )}
    </Screen>
  );
}
