import {
  type Paper,
  PAPER_DURATION_MINUTES,
  type SimulationSummary,
} from '@/domain/simulations/paper';

import type { LessonIndex } from '../source/lessonIndex';
import type { PaperSource } from './readPapers';

export function compileSummary({ id, track, paperNumber }: PaperSource): SimulationSummary {
  return { id, track, paperNumber, durationMinutes: PAPER_DURATION_MINUTES };
}

/** An item whose lesson is unknown gets an empty `chapterId`; `content:check` reports it. */
export function compilePaper(paper: PaperSource, lessonIndex: LessonIndex): Paper {
  const sections = paper.sections.map(({ groups }) => ({
    groups: groups.map(({ passage, items }) => ({
      passage,
      items: items.map((item) => ({
        ...item,
        chapterId: lessonIndex.get(item.lessonId)?.chapterId ?? '',
      })),
    })),
  }));
  return { ...compileSummary(paper), sections };
}
