import type { InitialState } from '@react-navigation/native';
import { z } from 'zod';

import type { KeyValueStore } from '@/services/keyValueStore/keyValueStore';
import { parseValue, serializeValue } from '@/store/persistence/storageFormat';

const PENDING_SIGN_IN_KEY = 'device/pendingSignIn';

const continuationSchema = z.object({
  navigationState: z.custom<InitialState>().optional(),
  action: z.object({ id: z.string(), argument: z.string().optional() }).optional(),
});

const pendingSignInSchema = z.object({
  state: z.string(),
  codeVerifier: z.string(),
  continuation: continuationSchema,
});

/** The screens to restore after sign-in, and the action that asked for it. */
export type Continuation = z.infer<typeof continuationSchema>;

/** Stored while the sign-in page is open, because the app may be killed or unloaded meanwhile. */
export type PendingSignIn = z.infer<typeof pendingSignInSchema>;

/** Never rejects: an unreadable value counts as no pending sign-in. */
export async function loadPendingSignIn(
  keyValueStore: KeyValueStore,
): Promise<PendingSignIn | undefined> {
  const [value] = await keyValueStore.getMany([PENDING_SIGN_IN_KEY]).catch(() => []);
  return parseValue(value, pendingSignInSchema);
}

export function savePendingSignIn(
  keyValueStore: KeyValueStore,
  pendingSignIn: PendingSignIn,
): Promise<void> {
  return keyValueStore.setMany([[PENDING_SIGN_IN_KEY, serializeValue(pendingSignIn)]]);
}

export function removePendingSignIn(keyValueStore: KeyValueStore): Promise<void> {
  return keyValueStore.removeMany([PENDING_SIGN_IN_KEY]);
}
