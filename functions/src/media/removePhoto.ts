import { REMOVE_PHOTO } from '@/domain/media/mediaContracts';

import { defineCallable } from '../platform/defineCallable';
import { assertOwnPhoto } from './userPhotos';

export const removePhoto = defineCallable(REMOVE_PHOTO, async ({ uid, input }, { objectStore }) => {
  assertOwnPhoto(uid, input.storageKey);
  await objectStore.deleteObject(input.storageKey);
  return {};
});
