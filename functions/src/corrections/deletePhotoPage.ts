import { DELETE_PHOTO_PAGE } from '@/domain/corrections/correctionContracts';
import { getPhotoKey } from '@/domain/media/mediaKeys';
import { getRecordPath } from '@/domain/sync/syncProtocol';

import { defineCallable } from '../platform/defineCallable';

/** Deletes a page's photo and transcript. It needs no Premium, so it also works after expiry. */
export const deletePhotoPage = defineCallable(
  DELETE_PHOTO_PAGE,
  async ({ uid, input: { pageId } }, { firestore, objectStore }) => {
    await objectStore.deleteObject(getPhotoKey(uid, pageId));
    await firestore.doc(getRecordPath(uid, 'photoPages', pageId)).delete();
    return {};
  },
);
