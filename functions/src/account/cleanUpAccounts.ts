import { millisecondsInDay } from 'date-fns/constants';
import * as logger from 'firebase-functions/logger';

import { defineScheduledJob } from '../platform/defineScheduledJob';
import { deleteDocuments } from '../platform/deleteDocuments';
import { getDeletedUsers } from './deletedUsers';
import { deleteUserData } from './deletionSteps';
import { getSignInCodes } from './signInCodes';

/** Longer than the lifetime of any token, and of any function call, from before the deletion. */
export const DELETED_USER_RETENTION_MS = millisecondsInDay;

/**
 * Repeats each recent deletion, which finishes a failed one and removes what a call in progress
 * wrote afterwards. Also deletes expired sign-in codes.
 */
export const cleanUpAccounts = defineScheduledJob(
  { name: 'cleanUpAccounts', schedule: 'every 6 hours' },
  async (services) => {
    const nowMs = services.clock.getNowMs();
    const deletedUsers = await getDeletedUsers(services.firestore).get();

    for (const deletedUser of deletedUsers.docs) {
      try {
        await deleteUserData(deletedUser.id, services);
        const ageMs = nowMs - deletedUser.get('requestedAt');
        if (ageMs >= DELETED_USER_RETENTION_MS) await deletedUser.ref.delete();
      } catch (error) {
        logger.error(`Deleting the data of uid ${deletedUser.id} failed again`, error);
      }
    }

    await deleteDocuments(getSignInCodes(services.firestore).where('expiresAt', '<=', nowMs));
  },
);
