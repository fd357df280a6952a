import type { CollectionReference, Firestore } from 'firebase-admin/firestore';

import { ACCOUNT_DELETED_CODE } from '@/domain/account/accountContracts';

import { UnauthenticatedError } from '../platform/errors';

/**
 * A deleted user's ID token stays valid for up to an hour. A document `{ requestedAt }` under the
 * uid makes the rules and the functions refuse it.
 */
export function getDeletedUsers(firestore: Firestore): CollectionReference {
  return firestore.collection('deletedUsers');
}

export async function assertNotDeleted(firestore: Firestore, uid: string): Promise<void> {
  const deletedUser = await getDeletedUsers(firestore).doc(uid).get();
  if (deletedUser.exists) throw new UnauthenticatedError(ACCOUNT_DELETED_CODE);
}
