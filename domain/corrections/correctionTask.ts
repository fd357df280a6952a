import type { StructuredExercise } from '../exercises/exerciseSchema';
import type { SubjectId } from '../subjects/subjectIds';

/** What the server grades an answer against. */
export type CorrectionTask = Pick<
  StructuredExercise,
  'id' | 'prompt' | 'rubric' | 'modelAnswer'
> & {
  subjectId: SubjectId;
  title: string;
};
