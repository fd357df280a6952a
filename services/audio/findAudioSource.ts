import { getAudioKey } from '@/domain/media/mediaKeys';
import type { MediaStore } from '@/services/mediaStore/mediaStore';

import { findRomanianVoiceId } from './findRomanianVoiceId';
import { getDownloadUri } from './recordingDownloads';

export type AudioSource =
  { kind: 'download' | 'stream'; uri: string } | { kind: 'speech'; voiceId: string };

/** Resolves to null when the device has no Romanian voice. */
export async function findSpeechSource(): Promise<AudioSource | null> {
  const voiceId = await findRomanianVoiceId();
  return voiceId === undefined ? null : { kind: 'speech', voiceId };
}

/** Prefers the download, then the published recording, then speech. Rejects with `BackendError`. */
export async function findAudioSource(
  workId: string,
  mediaStore: MediaStore,
): Promise<AudioSource | null> {
  const downloadUri = await getDownloadUri(workId);
  if (downloadUri) return { kind: 'download', uri: downloadUri };

  const streamUrl = await mediaStore.getUrl(getAudioKey(workId));
  return streamUrl ? { kind: 'stream', uri: streamUrl } : findSpeechSource();
}
