import { createStore, del, get, set } from 'idb-keyval';

import { PHOTO_CONTENT_TYPE } from '@/domain/media/mediaKeys';

const fileStore = createStore('fakeMediaStore', 'files');

export function saveMediaFile(storageKey: string, bytes: ArrayBuffer): Promise<void> {
  return set(storageKey, bytes, fileStore);
}

export async function getMediaFileUrl(storageKey: string): Promise<string | null> {
  const bytes = await get<ArrayBuffer>(storageKey, fileStore);
  return bytes ? URL.createObjectURL(new Blob([bytes], { type: PHOTO_CONTENT_TYPE })) : null;
}

export function removeMediaFile(storageKey: string): Promise<void> {
  return del(storageKey, fileStore);
}
