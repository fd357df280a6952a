import { GET_PHOTO_UPLOAD_URL } from '@/domain/media/mediaContracts';
import {
  getPhotoKey,
  MAX_PHOTO_BYTE_COUNT,
  PHOTO_CONTENT_TYPE,
  PHOTO_TOO_LARGE_CODE,
} from '@/domain/media/mediaKeys';

import { defineCallable } from '../platform/defineCallable';
import { RefusalError } from '../platform/errors';
import { assertPremium } from '../subscription/assertPremium';

export const getPhotoUploadUrl = defineCallable(
  GET_PHOTO_UPLOAD_URL,
  async ({ uid, input: { pageId, byteCount } }, services) => {
    await assertPremium(uid, services);
    if (byteCount > MAX_PHOTO_BYTE_COUNT) throw new RefusalError(PHOTO_TOO_LARGE_CODE);

    const storageKey = getPhotoKey(uid, pageId);
    const file = { contentType: PHOTO_CONTENT_TYPE, byteCount };
    return { storageKey, url: await services.objectStore.getUploadUrl(storageKey, file) };
  },
);
