import { z } from 'zod';

import { baseRecordSchema, instantSchema } from './baseRecordSchema';

/** A call to a Cloud Function. `id` is `<functionName>:<requestId>`. */
export const queuedRequestSchema = baseRecordSchema.extend({
  functionName: z.string(),
  timeoutSeconds: z.number().optional(),
  queuedAt: instantSchema,
  status: z.enum(['waiting', 'refused', 'completed']),
  /** Absent once the request is completed. */
  input: z.unknown().optional(),
  output: z.unknown().optional(),
  /** Why the last attempt left the request waiting. */
  failureReason: z.enum(['offline', 'unauthenticated', 'failed']).optional(),
  refusalCode: z.string().optional(),
});

export type QueuedRequest = z.infer<typeof queuedRequestSchema>;
