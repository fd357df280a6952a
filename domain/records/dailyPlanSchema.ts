import { z } from 'zod';

import { baseRecordSchema, countSchema, idSchema, type WithoutMetadata } from './baseRecordSchema';

export const DAILY_PLAN_ID = 'today';

/** The work chosen for one day. It is stored so that finished work is not replaced with more. */
export const dailyPlanSchema = baseRecordSchema.extend({
  /** Identifies the day, settings and earlier progress that the plan was made for. */
  inputKey: z.string(),
  /** Includes the cards that were introduced today before the plan was made. */
  newCardCount: countSchema,
  readingLessonIds: z.array(idSchema),
  practiceLessonIds: z.array(idSchema),
  revisionChapterId: idSchema.nullable(),
});

export type DailyPlan = WithoutMetadata<z.infer<typeof dailyPlanSchema>>;
