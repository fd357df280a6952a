import { FORBIDDEN_KEY_CODE } from '@/domain/media/mediaContracts';
import { getPhotoPrefix, isPhotoKeyOf } from '@/domain/media/mediaKeys';

import { RefusalError } from '../platform/errors';
import type { ServerServices } from '../serverServices';

export function assertOwnPhoto(uid: string, storageKey: string): void {
  if (!isPhotoKeyOf(uid, storageKey)) throw new RefusalError(FORBIDDEN_KEY_CODE);
}

export function deleteUserPhotos(uid: string, { objectStore }: ServerServices): Promise<void> {
  return objectStore.deleteObjects(getPhotoPrefix(uid));
}
