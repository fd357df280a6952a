import { z } from 'zod';

import { accountSchema } from '@/domain/account/accountSchema';
import type { KeyValueStore } from '@/services/keyValueStore/keyValueStore';
import { parseValue, serializeValue } from '@/store/persistence/storageFormat';

const OWNER_KEY = 'device/owner';

const storedOwnerSchema = z.object({
  /** Null for a guest. */
  account: accountSchema.nullable(),
  /** Set until the data of a signed-out account is erased, so that a restart finishes the erase. */
  uidToErase: z.string().optional(),
});

export type StoredOwner = z.infer<typeof storedOwnerSchema>;

export async function loadStoredOwner(keyValueStore: KeyValueStore): Promise<StoredOwner> {
  const [value] = await keyValueStore.getMany([OWNER_KEY]);
  return parseValue(value, storedOwnerSchema) ?? { account: null };
}

export function saveStoredOwner(keyValueStore: KeyValueStore, owner: StoredOwner): Promise<void> {
  return keyValueStore.setMany([[OWNER_KEY, serializeValue(owner)]]);
}
