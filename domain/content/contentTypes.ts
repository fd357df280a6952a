import type { Exercise } from '../exercises/exerciseSchema';
import type { SubjectId } from '../subjects/subjectIds';
import type { SyllabusVariant } from '../subjects/syllabusVariants';

/** The outline types make up the manifest, the only content that is loaded at start. */
export type LessonOutline = {
  id: string;
  title: string;
  /** The lesson's own variants and its chapter's. */
  syllabusVariants: SyllabusVariant[];
  readingMinutes: number;
  exerciseIds: string[];
  cardIds: string[];
};

export type ChapterOutline = {
  id: string;
  title: string;
  schoolYear: 9 | 10 | 11 | 12;
  lessons: LessonOutline[];
};

export type SubjectOutline = {
  id: SubjectId;
  isBundled: boolean;
  chapters: ChapterOutline[];
};

export type Lesson = { id: string; version: number; body: string };

export type BundledCard = { id: string; lessonId: string; front: string; back: string };

/** The texts of one subject, loaded when the subject is opened. */
export type SubjectContent = {
  lessonsById: Record<string, Lesson>;
  summariesByChapterId: Record<string, string>;
  exercisesById: Record<string, Exercise>;
  cardsById: Record<string, BundledCard>;
  /** SVG source by the path that the Markdown uses, such as `figures/parabola.svg`. */
  figuresByPath: Record<string, string>;
};
