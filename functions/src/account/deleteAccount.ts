import * as logger from 'firebase-functions/logger';

import { DELETE_ACCOUNT } from '@/domain/account/accountContracts';

import { defineCallable } from '../platform/defineCallable';
import { getDeletedUsers } from './deletedUsers';
import { deleteUserData } from './deletionSteps';

/** Succeeds once the request is recorded, because `cleanUpAccounts` finishes a failed deletion. */
export const deleteAccount = defineCallable(DELETE_ACCOUNT, async ({ uid }, services) => {
  await getDeletedUsers(services.firestore)
    .doc(uid)
    .set({ requestedAt: services.clock.getNowMs() });

  await deleteUserData(uid, services).catch((error: unknown) => {
    logger.error(`Deleting the data of uid ${uid} failed`, error);
  });
  return {};
});
