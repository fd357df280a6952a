import { z } from 'zod';

import { baseRecordSchema, idSchema } from './baseRecordSchema';

export const STUDY_POSITION_ID = 'latest';

export const studyPositionSchema = baseRecordSchema.extend({
  activity: z.enum(['lesson', 'exercises']),
  chapterId: idSchema,
  lessonId: idSchema.nullable(),
});

export type StudyPosition = z.infer<typeof studyPositionSchema>;
