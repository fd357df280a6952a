import { z } from 'zod';

export const contentIdSchema = z
  .string()
  .max(100)
  .regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'id must be lower-case kebab-case');

export const nonEmptyTextSchema = z.string().trim().min(1);
