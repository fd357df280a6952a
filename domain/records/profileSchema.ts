import { z } from 'zod';

import { baseRecordSchema, instantSchema } from './baseRecordSchema';

export const PROFILE_ID = 'profile';

export const profileSchema = baseRecordSchema.extend({
  createdAt: instantSchema,
  language: z.enum(['ro', 'en']),
  themePreference: z.enum(['system', 'light', 'dark']),
  newCardsPerDay: z.int().nonnegative(),
  /** Absent until the student chooses a value. */
  minutesPerDay: z.int().positive().optional(),
});

export type Profile = z.infer<typeof profileSchema>;
