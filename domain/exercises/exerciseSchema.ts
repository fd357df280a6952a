import { z } from 'zod';

import { contentIdSchema, nonEmptyTextSchema } from '../content/fieldSchemas';
import { mathAnswerSchema, textAnswerSchema } from './answerKeySchemas';
import { rubricSchema } from './rubricSchema';

const commonFields = {
  id: contentIdSchema,
  lessonId: contentIdSchema,
  difficulty: z.literal([1, 2, 3]),
  points: z.int().positive(),
  prompt: nonEmptyTextSchema,
  explanation: nonEmptyTextSchema,
};

export const multipleChoiceSchema = z.strictObject({
  ...commonFields,
  type: z.literal('multipleChoice'),
  answer: nonEmptyTextSchema,
  distractors: z
    .array(z.strictObject({ text: nonEmptyTextSchema, feedback: nonEmptyTextSchema }))
    .length(3),
});

const trueFalseSchema = z.strictObject({
  ...commonFields,
  type: z.literal('trueFalse'),
  answer: z.boolean(),
});

const fillInBlankSchema = z.strictObject({
  ...commonFields,
  type: z.literal('fillInBlank'),
  blanks: z
    .array(z.discriminatedUnion('kind', [textAnswerSchema, mathAnswerSchema]))
    .min(1)
    .max(4),
});

const matchingSchema = z.strictObject({
  ...commonFields,
  type: z.literal('matching'),
  pairs: z
    .array(z.strictObject({ left: nonEmptyTextSchema, right: nonEmptyTextSchema }))
    .min(3)
    .max(5),
});

export const structuredSchema = z.strictObject({
  ...commonFields,
  type: z.literal('structured'),
  finalAnswer: mathAnswerSchema.optional(),
  rubric: rubricSchema,
  modelAnswer: nonEmptyTextSchema,
});

export const exerciseSchema = z.discriminatedUnion('type', [
  multipleChoiceSchema,
  trueFalseSchema,
  fillInBlankSchema,
  matchingSchema,
  structuredSchema,
]);

export type Exercise = z.infer<typeof exerciseSchema>;
export type MultipleChoiceExercise = z.infer<typeof multipleChoiceSchema>;
export type TrueFalseExercise = z.infer<typeof trueFalseSchema>;
export type FillInBlankExercise = z.infer<typeof fillInBlankSchema>;
export type MatchingExercise = z.infer<typeof matchingSchema>;
export type StructuredExercise = z.infer<typeof structuredSchema>;
