import type { z } from 'zod';

import type { AppThunk } from '@/store/createAppStore';

import { parseValue, serializeValue } from './storageFormat';
import { getQueryPrefix } from './storageKeys';

/** Resolves to undefined when no valid result is stored for `queryHash`. */
export function loadQueryResult<Data>(
  queryHash: string,
  schema: z.ZodType<Data>,
): AppThunk<Promise<Data | undefined>> {
  return async (_dispatch, _getState, { keyValueStore, ownerId }) => {
    const [value] = await keyValueStore.getMany([getQueryPrefix(ownerId) + queryHash]);
    return parseValue(value, schema);
  };
}

/** Never rejects, because the server keeps the result. Stores nothing after `closeStore`. */
export function saveQueryResult(queryHash: string, data: unknown): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, services) => {
    const { keyValueStore, recordRepository, crashReporter, ownerId } = services;
    if (recordRepository.isClosed) return;
    try {
      const key = getQueryPrefix(ownerId) + queryHash;
      await recordRepository.enqueueTask(() =>
        keyValueStore.setMany([[key, serializeValue(data)]]),
      );
    } catch (error) {
      crashReporter.reportError(error, { operation: 'saveQueryResult' });
    }
  };
}
