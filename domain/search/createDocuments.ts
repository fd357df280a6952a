import type { SubjectContent, SubjectOutline } from '../content/contentTypes';
import type { ReviewCard } from '../flashcards/flashcardTypes';
import type { WorkContent, WorkOutline } from '../works/workSchema';
import type { SearchDocument } from './searchIndex';

export function createCardDocument(card: ReviewCard): SearchDocument {
  return {
    kind: 'card',
    id: card.id,
    subjectId: card.pack.subjectId,
    title: card.front,
    context: card.pack.title,
    body: card.back,
    textFormat: card.textFormat,
    card,
  };
}

export function createWorkDocument(work: WorkOutline, content: WorkContent): SearchDocument {
  return {
    kind: 'work',
    id: work.id,
    subjectId: 'romanian',
    title: work.title,
    context: `${work.author}, ${work.species}`,
    body: `${content.studyText}\n\n${content.essayPlan}`,
    textFormat: 'markdown',
  };
}

/** Returns the lessons and cards that `subject` lists, so other syllabus variants are left out. */
export function createSubjectDocuments(
  subject: SubjectOutline,
  { lessonsById, cardsById, figuresByPath }: SubjectContent,
): SearchDocument[] {
  return subject.chapters.flatMap((chapter) => {
    const lessonDocuments = chapter.lessons.map(({ id, title }): SearchDocument => ({
      kind: 'lesson',
      id,
      subjectId: subject.id,
      title,
      context: chapter.title,
      body: lessonsById[id]?.body ?? '',
      textFormat: 'markdown',
    }));
    const pack = { id: chapter.id, title: chapter.title, subjectId: subject.id };
    const cardDocuments = chapter.lessons
      .flatMap(({ cardIds }) => cardIds)
      .flatMap((id) => cardsById[id] ?? [])
      .map((card) => createCardDocument({ ...card, pack, textFormat: 'markdown', figuresByPath }));
    return [...lessonDocuments, ...cardDocuments];
  });
}
