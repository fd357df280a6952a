import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardPreview } from '@/components/flashcards/CardPreview';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import type { ReviewCard } from '@/domain/flashcards/flashcardTypes';
import { findLessonOfCard } from '@/services/content/contentIndex';

type Props = { card: ReviewCard; onClose: () => void };

/** A found card in full, with a link to its lesson or, for an own card, to its editor. */
export function CardSheet({ card, onClose }: Props): ReactElement {
  const { t } = useTranslation('search');
  const navigation = useNavigation();
  const lessonId = findLessonOfCard(card.id)?.lesson.id;

  function openSource(): void {
    onClose();
    if (lessonId) navigation.navigate('Lesson', { lessonId });
    else navigation.navigate('CardEditor', { packId: card.pack.id, cardId: card.id });
  }

  return (
    <Sheet
      isVisible
      title={card.pack.title}
      onClose={onClose}
      footer={<Button label={t(lessonId ? 'card.openLesson' : 'card.edit')} onPress={openSource} />}
    >
      <CardPreview {...card} />
    </Sheet>
  );
}
