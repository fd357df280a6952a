import { createStore, del, get, set } from 'idb-keyval';

import { AUDIO_CONTENT_TYPE } from '@/domain/media/mediaKeys';

const recordingStore = createStore('recordings', 'files');

/** An object URL keeps its bytes in memory, so each recording gets at most one. */
const objectUrlsByWorkId = new Map<string, string>();

export async function getDownloadUri(workId: string): Promise<string | null> {
  const bytes = await get<ArrayBuffer>(workId, recordingStore);
  if (!bytes) return null;

  const objectUrl =
    objectUrlsByWorkId.get(workId) ??
    URL.createObjectURL(new Blob([bytes], { type: AUDIO_CONTENT_TYPE }));
  objectUrlsByWorkId.set(workId, objectUrl);
  return objectUrl;
}

export async function downloadRecording(workId: string, url: string): Promise<void> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`Recording ${workId} returned status ${response.status}`);
  await set(workId, await response.arrayBuffer(), recordingStore);
}

export async function removeDownload(workId: string): Promise<void> {
  await del(workId, recordingStore);
  const objectUrl = objectUrlsByWorkId.get(workId);
  if (objectUrl) URL.revokeObjectURL(objectUrl);
  objectUrlsByWorkId.delete(workId);
}
