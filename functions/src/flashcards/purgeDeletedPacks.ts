import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { DELETED_PACK_RETENTION_MS, PACK_CONTENT_COLLECTIONS } from '@/domain/records/packSchema';

import { defineScheduledJob } from '../platform/defineScheduledJob';
import { deleteDocuments } from '../platform/deleteDocuments';

/** The `deletedAt` of a purged pack. Its tombstone stays, for devices that have not pulled it. */
const PURGED_DELETED_AT = 0;

async function purgePack({ id, ref, updateTime }: QueryDocumentSnapshot): Promise<void> {
  const user = ref.parent.parent;
  if (!user) return;
  for (const collection of PACK_CONTENT_COLLECTIONS) {
    await deleteDocuments(user.collection(collection).where('packId', '==', id));
  }
  await ref.update({ title: '', deletedAt: PURGED_DELETED_AT }, { lastUpdateTime: updateTime });
}

/** Deletes the contents of packs whose delete arrived `DELETED_PACK_RETENTION_MS` ago. */
export const purgeDeletedPacks = defineScheduledJob(
  { name: 'purgeDeletedPacks', schedule: 'every 24 hours' },
  async ({ firestore, clock }) => {
    const deletedPacks = await firestore
      .collectionGroup('packs')
      .where('deletedAt', '>', PURGED_DELETED_AT)
      .get();

    for (const pack of deletedPacks.docs) {
      // `deletedAt` is on a device's clock, which may be wrong.
      if (clock.getNowMs() - pack.updateTime.toMillis() < DELETED_PACK_RETENTION_MS) continue;
      await purgePack(pack).catch((error: unknown) => {
        logger.error(`Purging the pack ${pack.ref.path} failed`, error);
      });
    }
  },
);
