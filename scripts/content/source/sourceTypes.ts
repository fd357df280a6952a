import type { z } from 'zod';

import type { BundledCard } from '@/domain/content/contentTypes';
import type { Exercise } from '@/domain/exercises/exerciseSchema';
import type { SubjectId } from '@/domain/subjects/subjectIds';

import type { chapterHeaderSchema, lessonHeaderSchema } from './sourceSchemas';

export type LessonSource = z.infer<typeof lessonHeaderSchema> & { filePath: string; body: string };

export type FigureSource = {
  filePath: string;
  /** The path that Markdown uses, such as `figures/parabola.svg`. */
  markdownPath: string;
  svg: string;
};

export type ListFile<Item> = { filePath: string; items: Item[] };

export type ChapterSource = z.infer<typeof chapterHeaderSchema> & {
  filePath: string;
  lessons: LessonSource[];
  summary: { filePath: string; body: string };
  exercises: ListFile<Exercise>;
  cards: ListFile<BundledCard>;
  figures: FigureSource[];
};

export type SubjectSource = {
  filePath: string;
  id: SubjectId;
  isBundled: boolean;
  chapters: ChapterSource[];
};
