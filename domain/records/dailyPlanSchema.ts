import { z } from 'zod';

import { baseRecordSchema, countSchema, idSchema, type WithoutMetadata } from './baseRecordSchema';

export const DAILY_PLAN_ID = 'today';

const repetitionCountsSchema = z
  .object({
    dueCardCount: countSchema,
    examCardCount: countSchema,
    missedExerciseCount: countSchema,
  })
  .default({ dueCardCount: 0, examCardCount: 0, missedExerciseCount: 0 });

/** The work chosen for one day. It is stored so that finished work is not replaced with more. */
export const dailyPlanSchema = baseRecordSchema.extend({
  /** Identifies the day, settings and earlier progress that the plan was made for. */
  inputKey: z.string(),
  /** Includes the cards that were introduced today before the plan was made. */
  newCardCount: countSchema,
  readingLessonIds: z.array(idSchema),
  practiceLessonIds: z.array(idSchema),
  revisionChapterId: idSchema.nullable(),
  /** The exercises of the last practice lesson, or of the revision set, that do not fit the day. */
  omittedExerciseCount: countSchema.default(0),
  /** What was due when the plan was made. */
  dueRepetition: repetitionCountsSchema,
  /** The part of `dueRepetition` that does not fit the day. */
  postponedRepetition: repetitionCountsSchema,
});

export type RepetitionCounts = z.infer<typeof repetitionCountsSchema>;
export type DailyPlan = WithoutMetadata<z.infer<typeof dailyPlanSchema>>;
