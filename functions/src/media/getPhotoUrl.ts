import { GET_PHOTO_URL } from '@/domain/media/mediaContracts';

import { defineCallable } from '../platform/defineCallable';
import { assertOwnPhoto } from './userPhotos';

const URL_LIFETIME_SECONDS = 15 * 60;

/** Needs no Premium, because past corrections stay readable after the subscription expires. */
export const getPhotoUrl = defineCallable(GET_PHOTO_URL, async ({ uid, input }, services) => {
  assertOwnPhoto(uid, input.storageKey);
  return { url: await services.objectStore.getDownloadUrl(input.storageKey, URL_LIFETIME_SECONDS) };
});
