import { z } from 'zod';

import { BackendError } from '@/domain/backend/BackendError';
import { DEFAULT_TIMEOUT_SECONDS } from '@/domain/backend/callableContract';
import type { FirebaseConnection } from '@/services/firebase/firebaseConnection';

import type { FunctionsClient } from './functionsClient';

/** Added to the server's timeout, for a cold start and the transfer. */
const TIMEOUT_MARGIN_SECONDS = 10;

/**
 * Our functions attach `details` to each error, because the SDK's code is `internal` both for a
 * server failure and for no response.
 */
const serverErrorSchema = z.object({
  details: z.object({
    reason: z.enum(['unauthenticated', 'refused', 'failed']),
    refusalCode: z.string().nullish(),
  }),
});

const invalidTokenErrorSchema = z.object({ code: z.literal('functions/unauthenticated') });

function convertToBackendError(error: unknown): BackendError {
  const details = serverErrorSchema.safeParse(error).data?.details;
  if (details) {
    const refusalCode = details.refusalCode ?? undefined;
    return new BackendError(details.reason, { refusalCode, cause: error });
  }
  const isTokenInvalid = invalidTokenErrorSchema.safeParse(error).success;
  return new BackendError(isTokenInvalid ? 'unauthenticated' : 'offline', { cause: error });
}

/** The SDK sends the ID token of the connection's `Auth`, once that has loaded. */
export function createFirebaseFunctionsClient(connection: FirebaseConnection): FunctionsClient {
  async function sendRequest(name: string, input: unknown, timeoutMs: number): Promise<unknown> {
    const app = await connection.loadApp();
    const { getFunctions, httpsCallableFromURL } = await import('firebase/functions');
    const url = connection.getFunctionUrl(name);
    const callable = httpsCallableFromURL(getFunctions(app), url, { timeout: timeoutMs });
    // The SDK encodes an undefined field as null, which an optional field's schema rejects.
    const response = await callable(JSON.parse(JSON.stringify(input)));
    return response.data;
  }

  return {
    async callFunction({ name, outputSchema, timeoutSeconds = DEFAULT_TIMEOUT_SECONDS }, input) {
      const timeoutMs = (timeoutSeconds + TIMEOUT_MARGIN_SECONDS) * 1000;
      const data = await sendRequest(name, input, timeoutMs).catch((error: unknown) => {
        throw convertToBackendError(error);
      });

      const output = outputSchema.safeParse(data);
      if (!output.success) throw new BackendError('failed', { cause: output.error });
      return output.data;
    },
  };
}
