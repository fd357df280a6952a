import { HttpsError, onCall } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import type { z } from 'zod';

import {
  type CallableContract,
  DEFAULT_TIMEOUT_SECONDS,
  FUNCTIONS_REGION,
} from '@/domain/backend/callableContract';

import { assertNotDeleted } from '../account/deletedUsers';
import type { ServerServices } from '../serverServices';
import { RefusalError, UnauthenticatedError } from './errors';
import type { FunctionDefinition } from './functionDefinition';

type Caller = { uid: string; signInProvider: string };

type CallableRequest<Input> = { input: Input; caller: Caller | undefined };

type Handler<Request, Output> = (request: Request, services: ServerServices) => Promise<Output>;

export type CallableDefinition<Output> = FunctionDefinition & {
  handleRequest: Handler<CallableRequest<unknown>, Output>;
};

function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) throw new RefusalError('invalidInput');
  return result.data;
}

function createDefinition<Output>(
  { name, timeoutSeconds = DEFAULT_TIMEOUT_SECONDS }: CallableContract,
  handleRequest: CallableDefinition<Output>['handleRequest'],
): CallableDefinition<Output> {
  return {
    name,
    handleRequest,
    createFunction: (services) =>
      onCall({ region: FUNCTIONS_REGION, timeoutSeconds }, async ({ auth, data }) => {
        const caller = auth && {
          uid: auth.uid,
          signInProvider: auth.token.firebase.sign_in_provider,
        };
        try {
          const output = await handleRequest({ input: data, caller }, services);
          // The SDK encodes an undefined field as null, which an optional field's schema rejects.
          return JSON.parse(JSON.stringify(output));
        } catch (error) {
          if (error instanceof RefusalError || error instanceof UnauthenticatedError) throw error;
          logger.error(`The function ${name} failed`, error);
          throw new HttpsError('internal', `The function ${name} failed`, { reason: 'failed' });
        }
      }),
  };
}

/**
 * Defines a function for signed-in students. It refuses a guest, a deleted user and invalid input,
 * and returns only the fields that the contract's `outputSchema` lists.
 */
export function defineCallable<InputSchema extends z.ZodType, OutputSchema extends z.ZodType>(
  contract: CallableContract<InputSchema, OutputSchema> & { isPublic?: false },
  handler: Handler<Caller & { input: z.output<InputSchema> }, z.input<OutputSchema>>,
): CallableDefinition<z.output<OutputSchema>> {
  return createDefinition(contract, async ({ input, caller }, services) => {
    if (!caller) throw new UnauthenticatedError('signedOut');
    await assertNotDeleted(services.firestore, caller.uid);

    const request = { ...caller, input: parseInput(contract.inputSchema, input) };
    return contract.outputSchema.parse(await handler(request, services));
  });
}

/** Like `defineCallable`, for a function that a guest may call. `handler` gets no caller. */
export function definePublicCallable<InputSchema extends z.ZodType, OutputSchema extends z.ZodType>(
  contract: CallableContract<InputSchema, OutputSchema> & { isPublic: true },
  handler: Handler<{ input: z.output<InputSchema> }, z.input<OutputSchema>>,
): CallableDefinition<z.output<OutputSchema>> {
  return createDefinition(contract, async ({ input }, services) => {
    const request = { input: parseInput(contract.inputSchema, input) };
    return contract.outputSchema.parse(await handler(request, services));
  });
}
