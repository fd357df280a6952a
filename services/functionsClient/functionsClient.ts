import type { z } from 'zod';

import type { CallableContract } from '@/domain/backend/callableContract';

export type FunctionsClient = {
  /** Calls the Cloud Function of `contract`. Rejects with a `BackendError`. */
  callFunction<InputSchema extends z.ZodType, OutputSchema extends z.ZodType>(
    contract: CallableContract<InputSchema, OutputSchema>,
    input: z.input<InputSchema>,
  ): Promise<z.output<OutputSchema>>;
};
