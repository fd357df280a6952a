import type { ReviewCard } from '@/domain/flashcards/flashcardTypes';

export function buildReviewCard(id: string): ReviewCard {
  const pack = { id: 'pack-1', title: 'Pachet', subjectId: null };
  return { id, pack, front: 'Întrebare', back: 'Răspuns', textFormat: 'plain' };
}
