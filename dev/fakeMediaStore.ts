import { BackendError } from '@/domain/backend/BackendError';
import { FORBIDDEN_KEY_CODE } from '@/domain/media/mediaContracts';
import {
  getPhotoKey,
  isAudioKey,
  isPhotoKeyOf,
  MAX_PHOTO_BYTE_COUNT,
  PHOTO_TOO_LARGE_CODE,
} from '@/domain/media/mediaKeys';
import type { AppServices } from '@/services/appServices';
import type { MediaStore } from '@/services/mediaStore/mediaStore';
import { readFileBytes } from '@/services/mediaStore/readFileBytes';
import { ObservableState } from '@/store/ObservableState';

import { getMediaFileUrl, removeMediaFile, saveMediaFile } from './mediaFiles';

export const isUploadFailureSimulated = new ObservableState(false);

/** Keeps photos on the device. `audioUrlsByKey` lists the recordings that count as published. */
export function createFakeMediaStore(
  { auth, networkMonitor }: Pick<AppServices, 'auth' | 'networkMonitor'>,
  audioUrlsByKey: Record<string, string> = {},
): MediaStore {
  function assertOnline(): void {
    if (!networkMonitor.isOnline()) throw new BackendError('offline');
  }

  async function getCallerUid(): Promise<string> {
    assertOnline();
    const uid = await auth.getUserId();
    if (!uid) throw new BackendError('unauthenticated');
    return uid;
  }

  async function assertOwnPhoto(storageKey: string): Promise<void> {
    if (!isPhotoKeyOf(await getCallerUid(), storageKey)) {
      throw new BackendError('refused', { refusalCode: FORBIDDEN_KEY_CODE });
    }
  }

  return {
    async upload(pageId, jpegUri) {
      const storageKey = getPhotoKey(await getCallerUid(), pageId);
      if (isUploadFailureSimulated.getValue()) throw new BackendError('failed');
      const bytes = await readFileBytes(jpegUri);
      if (bytes.byteLength > MAX_PHOTO_BYTE_COUNT) {
        throw new BackendError('refused', { refusalCode: PHOTO_TOO_LARGE_CODE });
      }
      await saveMediaFile(storageKey, bytes);
      return storageKey;
    },
    async getUrl(storageKey) {
      assertOnline();
      if (isAudioKey(storageKey)) return audioUrlsByKey[storageKey] ?? null;
      await assertOwnPhoto(storageKey);
      return getMediaFileUrl(storageKey);
    },
    async remove(storageKey) {
      await assertOwnPhoto(storageKey);
      await removeMediaFile(storageKey);
    },
  };
}
