import { z } from 'zod';

import { baseRecordSchema, idSchema, instantSchema } from './baseRecordSchema';

export const REPORT_REASONS = ['incorrect', 'unclear', 'typo', 'other'] as const;

/** In UTF-16 code units. */
export const MAX_COMMENT_LENGTH = 1_000;

export const mistakeReportSchema = baseRecordSchema.extend({
  contentType: z.enum(['exercise', 'lesson', 'workText', 'simulationItem']),
  contentId: idSchema,
  reason: z.enum(REPORT_REASONS),
  comment: z.string().max(MAX_COMMENT_LENGTH),
  reportedAt: instantSchema,
});

type MistakeReport = z.infer<typeof mistakeReportSchema>;

export type ReportTarget = Pick<MistakeReport, 'contentType' | 'contentId'>;
export type ReportDetails = Pick<MistakeReport, 'reason' | 'comment'>;
