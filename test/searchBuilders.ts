import type { SearchDocument } from '@/domain/search/searchIndex';

export function buildSearchDocument(
  overrides: Partial<Pick<SearchDocument, 'id' | 'title' | 'body'>>,
): SearchDocument {
  return {
    kind: 'lesson',
    id: 'lesson-1',
    subjectId: 'biology',
    title: 'Titlu',
    context: 'Capitol',
    body: '',
    textFormat: 'markdown',
    ...overrides,
  };
}
