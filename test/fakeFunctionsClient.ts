import type { z } from 'zod';

import { BackendError } from '@/domain/backend/BackendError';
import type { CallableContract } from '@/domain/backend/callableContract';
import type { FunctionsClient } from '@/services/functionsClient/functionsClient';
import type { NetworkMonitor } from '@/services/networkMonitor';

/** A function without a handler is unreachable, as is every function while the device is offline. */
export class FakeFunctionsClient implements FunctionsClient {
  /** The calls that reached a handler. */
  readonly calls: { name: string; input: unknown }[] = [];
  private readonly handlers = new Map<string, (input: never) => unknown>();

  constructor(private readonly networkMonitor: NetworkMonitor) {}

  /** To fail the call, throw a `BackendError` from `handler`. */
  setHandler<InputSchema extends z.ZodType, OutputSchema extends z.ZodType>(
    contract: CallableContract<InputSchema, OutputSchema>,
    handler: (
      input: z.output<InputSchema>,
    ) => z.input<OutputSchema> | Promise<z.input<OutputSchema>>,
  ) {
    this.handlers.set(contract.name, handler);
  }

  async callFunction<InputSchema extends z.ZodType, OutputSchema extends z.ZodType>(
    { name, inputSchema, outputSchema }: CallableContract<InputSchema, OutputSchema>,
    input: z.input<InputSchema>,
  ) {
    const handler = this.handlers.get(name);
    if (!handler || !this.networkMonitor.isOnline()) throw new BackendError('offline');

    this.calls.push({ name, input });
    return outputSchema.parse(await handler(inputSchema.parse(input) as never));
  }
}
