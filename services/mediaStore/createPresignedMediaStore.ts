import { BackendError } from '@/domain/backend/BackendError';
import {
  GET_AUDIO_URL,
  GET_PHOTO_UPLOAD_URL,
  GET_PHOTO_URL,
  REMOVE_PHOTO,
} from '@/domain/media/mediaContracts';
import { isAudioKey, PHOTO_CONTENT_TYPE } from '@/domain/media/mediaKeys';
import type { FunctionsClient } from '@/services/functionsClient/functionsClient';

import type { MediaStore } from './mediaStore';
import { readFileBytes } from './readFileBytes';

const UPLOAD_TIMEOUT_MS = 120_000;

async function putPhoto(url: string, body: ArrayBuffer): Promise<void> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), UPLOAD_TIMEOUT_MS);
  const headers = { 'Content-Type': PHOTO_CONTENT_TYPE };

  const response = await fetch(url, { method: 'PUT', headers, body, signal: controller.signal })
    .catch((cause: unknown) => {
      throw new BackendError('offline', { cause });
    })
    .finally(() => clearTimeout(timer));
  if (!response.ok) {
    throw new BackendError('failed', { cause: `The upload returned status ${response.status}` });
  }
}

/** Transfers files directly to and from the S3 server, with URLs that the functions sign. */
export function createPresignedMediaStore(functionsClient: FunctionsClient): MediaStore {
  return {
    async upload(pageId, jpegUri) {
      const bytes = await readFileBytes(jpegUri).catch((cause: unknown) => {
        throw new BackendError('failed', { cause });
      });
      const { url, storageKey } = await functionsClient.callFunction(GET_PHOTO_UPLOAD_URL, {
        pageId,
        byteCount: bytes.byteLength,
      });
      await putPhoto(url, bytes);
      return storageKey;
    },
    async getUrl(storageKey) {
      const contract = isAudioKey(storageKey) ? GET_AUDIO_URL : GET_PHOTO_URL;
      return (await functionsClient.callFunction(contract, { storageKey })).url;
    },
    async remove(storageKey) {
      await functionsClient.callFunction(REMOVE_PHOTO, { storageKey });
    },
  };
}
