export const MAX_PHOTO_BYTE_COUNT = 5 * 1024 * 1024;
export const PHOTO_TOO_LARGE_CODE = 'photoTooLarge';
export const PHOTO_CONTENT_TYPE = 'image/jpeg';
export const AUDIO_CONTENT_TYPE = 'audio/mp4';

export function getPhotoPrefix(uid: string): string {
  return `photos/${uid}/`;
}

export function getPhotoKey(uid: string, pageId: string): string {
  return `${getPhotoPrefix(uid)}${pageId}.jpg`;
}

export function isPhotoKeyOf(uid: string, storageKey: string): boolean {
  const prefix = getPhotoPrefix(uid);
  return storageKey.startsWith(prefix) && /^[\w-]+\.jpg$/.test(storageKey.slice(prefix.length));
}

export function getAudioKey(workId: string): string {
  return `audio/${workId}.m4a`;
}

export function isAudioKey(storageKey: string): boolean {
  return /^audio\/[\w-]+\.m4a$/.test(storageKey);
}
