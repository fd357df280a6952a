import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { AUDIO_CONTENT_TYPE, getAudioKey } from '@/domain/media/mediaKeys';
import type { ObjectStore } from '@/functions/src/media/objectStore';
import { WORK_OUTLINES } from '@/generated/works';

type Recording = { workId: string; bytes: Uint8Array<ArrayBuffer> };

async function readRecording(directory: string, fileName: string): Promise<Recording> {
  const work = WORK_OUTLINES.find(({ id }) => `${id}.m4a` === fileName);
  if (!work) {
    throw new Error(`File name must be <id>.m4a with an id in content/works, received ${fileName}`);
  }
  const bytes = await readFile(path.join(directory, fileName));
  // An MPEG-4 file starts with the 4-byte size of its `ftyp` box.
  if (bytes.toString('ascii', 4, 8) !== 'ftyp')
    throw new Error(`${fileName} is not an MPEG-4 file`);
  return { workId: work.id, bytes: new Uint8Array(bytes) };
}

/** Validates every file of `directory`, hidden files aside, then uploads them. Returns their count. */
export async function publishRecordings(
  directory: string,
  objectStore: Pick<ObjectStore, 'putObject'>,
): Promise<number> {
  const fileNames = (await readdir(directory)).filter((fileName) => !fileName.startsWith('.'));
  if (fileNames.length === 0) throw new Error(`Directory ${directory} contains no recordings`);
  const recordings = await Promise.all(fileNames.map((name) => readRecording(directory, name)));

  for (const { workId, bytes } of recordings) {
    await objectStore.putObject(getAudioKey(workId), bytes, AUDIO_CONTENT_TYPE);
  }
  return recordings.length;
}
