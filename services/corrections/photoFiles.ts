import { Directory, File, Paths } from 'expo-file-system';

import { getPhotoKey, getPhotoPrefix } from '@/domain/media/mediaKeys';

// The picker writes to the cache directory, which the system can empty at any time.

function getFile(uid: string, pageId: string): File {
  return new File(Paths.document, getPhotoKey(uid, pageId));
}

export async function savePhotoFile(uid: string, pageId: string, jpegUri: string): Promise<void> {
  const file = getFile(uid, pageId);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  await new File(jpegUri).move(file);
}

export async function getPhotoFileUri(uid: string, pageId: string): Promise<string | null> {
  const file = getFile(uid, pageId);
  return file.exists ? file.uri : null;
}

export async function deletePhotoFile(uid: string, pageId: string): Promise<void> {
  const file = getFile(uid, pageId);
  if (file.exists) file.delete();
}

export async function deletePhotoFiles(uid: string): Promise<void> {
  const directory = new Directory(Paths.document, getPhotoPrefix(uid));
  if (directory.exists) directory.delete();
}

/** Deletes the picker's copy of a photo, and never the original in the gallery. */
export function releasePickedPhoto(uri: string): void {
  if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
}
