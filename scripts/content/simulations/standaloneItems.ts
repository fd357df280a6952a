import type { StructuredExercise } from '@/domain/exercises/exerciseSchema';

import type { PaperSource } from './readPapers';

/** Returns the paper's items, each with its group's passage at the start of its prompt. */
export function listStandaloneItems({ sections }: PaperSource): StructuredExercise[] {
  return sections
    .flatMap(({ groups }) => groups)
    .flatMap(({ passage, items }) =>
      items.map((item) => (passage ? { ...item, prompt: `${passage}\n\n${item.prompt}` } : item)),
    );
}
