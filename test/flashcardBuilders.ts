import type { ReviewCard } from '@/domain/flashcards/flashcardTypes';
import type { CardContent } from '@/domain/records/cardSchema';

export function buildReviewCard(id: string): ReviewCard {
  const pack = { id: 'pack-1', title: 'Pachet', subjectId: null };
  return { id, pack, front: 'Întrebare', back: 'Răspuns', textFormat: 'plain' };
}

export function buildCardContents(cardCount: number): CardContent[] {
  return Array.from({ length: cardCount }, (_, index) => ({
    front: `Întrebarea ${index + 1}`,
    back: `Soluția ${index + 1}`,
    textFormat: 'plain',
  }));
}
