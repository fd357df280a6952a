import { deleteCompetitionEntries } from '../competition/entries';
import { deleteUserPhotos } from '../media/userPhotos';
import { deleteDocuments } from '../platform/deleteDocuments';
import type { ServerServices } from '../serverServices';
import { releasePurchases } from '../subscription/purchases';
import { getSignInCodes } from './signInCodes';

/** Must be idempotent: `cleanUpAccounts` repeats every step. */
type DeletionStep = (uid: string, services: ServerServices) => Promise<void>;

async function deleteAuthUser(uid: string, { auth }: ServerServices): Promise<void> {
  await auth.deleteUser(uid).catch((error: { code?: string }) => {
    if (error.code !== 'auth/user-not-found') throw error;
  });
}

function deleteSignInCodes(uid: string, { firestore }: ServerServices): Promise<void> {
  return deleteDocuments(getSignInCodes(firestore).where('uid', '==', uid));
}

/** One step for each kind of a student's data outside `users/{uid}`. They run concurrently. */
const DELETION_STEPS: DeletionStep[] = [
  deleteAuthUser,
  deleteSignInCodes,
  releasePurchases,
  deleteUserPhotos,
  deleteCompetitionEntries,
];

/** Deletes `users/{uid}` only after every step succeeded, because a step may need to read it. */
export async function deleteUserData(uid: string, services: ServerServices): Promise<void> {
  const results = await Promise.allSettled(DELETION_STEPS.map((runStep) => runStep(uid, services)));
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;

  await services.firestore.recursiveDelete(services.firestore.doc(`users/${uid}`));
}
