import type { z } from 'zod';

/** Frankfurt. The Firestore database must be in the European Union too. */
export const FUNCTIONS_REGION = 'europe-west3';

/** What the app and the server agree on for one callable function. */
export type CallableContract<
  InputSchema extends z.ZodType = z.ZodType,
  OutputSchema extends z.ZodType = z.ZodType,
> = {
  /** The name of the deployed function. */
  name: string;
  inputSchema: InputSchema;
  outputSchema: OutputSchema;
  /** A guest may call the function. */
  isPublic?: boolean;
  /** The server's timeout. Defaults to `DEFAULT_TIMEOUT_SECONDS`. */
  timeoutSeconds?: number;
};

export const DEFAULT_TIMEOUT_SECONDS = 30;
