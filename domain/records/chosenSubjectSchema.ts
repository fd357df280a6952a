import { z } from 'zod';

import { SUBJECT_IDS } from '../subjects/subjectIds';
import { SYLLABUS_VARIANTS } from '../subjects/syllabusVariants';
import { baseRecordSchema } from './baseRecordSchema';

export const chosenSubjectSchema = baseRecordSchema.extend({
  id: z.enum(SUBJECT_IDS),
  syllabusVariants: z.array(z.enum(SYLLABUS_VARIANTS)),
});

export type ChosenSubject = z.infer<typeof chosenSubjectSchema>;
