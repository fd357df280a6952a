import { z } from 'zod';

import { contentIdSchema, nonEmptyTextSchema } from '@/domain/content/fieldSchemas';
import { SUBJECT_IDS } from '@/domain/subjects/subjectIds';
import { SYLLABUS_VARIANTS } from '@/domain/subjects/syllabusVariants';

const headerFields = {
  id: contentIdSchema,
  title: nonEmptyTextSchema,
  syllabusVariants: z.array(z.enum(SYLLABUS_VARIANTS)),
};

export const subjectHeaderSchema = z.strictObject({
  id: z.enum(SUBJECT_IDS),
  isBundled: z.boolean(),
});

export const chapterHeaderSchema = z.strictObject({
  ...headerFields,
  schoolYear: z.literal([9, 10, 11, 12]),
});

export const lessonHeaderSchema = z.strictObject({ ...headerFields, version: z.int().positive() });

export const cardSchema = z.strictObject({
  id: contentIdSchema,
  lessonId: contentIdSchema,
  front: nonEmptyTextSchema,
  back: nonEmptyTextSchema,
});
