import { createStore, del, delMany, get, keys, set } from 'idb-keyval';

import { getPhotoKey, getPhotoPrefix, PHOTO_CONTENT_TYPE } from '@/domain/media/mediaKeys';
import { readFileBytes } from '@/services/mediaStore/readFileBytes';

const photoStore = createStore('photos', 'files');

export async function savePhotoFile(uid: string, pageId: string, jpegUri: string): Promise<void> {
  await set(getPhotoKey(uid, pageId), await readFileBytes(jpegUri), photoStore);
  URL.revokeObjectURL(jpegUri);
}

export async function getPhotoFileUri(uid: string, pageId: string): Promise<string | null> {
  const bytes = await get<ArrayBuffer>(getPhotoKey(uid, pageId), photoStore);
  return bytes ? URL.createObjectURL(new Blob([bytes], { type: PHOTO_CONTENT_TYPE })) : null;
}

export function deletePhotoFile(uid: string, pageId: string): Promise<void> {
  return del(getPhotoKey(uid, pageId), photoStore);
}

export async function deletePhotoFiles(uid: string): Promise<void> {
  const storedKeys = await keys<string>(photoStore);
  const ownKeys = storedKeys.filter((key) => key.startsWith(getPhotoPrefix(uid)));
  await delMany(ownKeys, photoStore);
}

export function releasePickedPhoto(uri: string): void {
  URL.revokeObjectURL(uri);
}
