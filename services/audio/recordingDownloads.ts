import { Directory, File, Paths } from 'expo-file-system';

const DIRECTORY_NAME = 'recordings';

function getRecordingFile(workId: string): File {
  return new File(Paths.document, DIRECTORY_NAME, `${workId}.m4a`);
}

/** Resolves to null when the recording is not downloaded. */
export async function getDownloadUri(workId: string): Promise<string | null> {
  const file = getRecordingFile(workId);
  return file.exists ? file.uri : null;
}

/** Android keeps the bytes of an interrupted download, so only a complete file is moved in. */
export async function downloadRecording(workId: string, url: string): Promise<void> {
  const partialFile = new File(Paths.cache, `${workId}.partial`);
  try {
    await File.downloadFileAsync(url, partialFile, { idempotent: true });
    new Directory(Paths.document, DIRECTORY_NAME).create({ idempotent: true });
    await partialFile.move(getRecordingFile(workId), { overwrite: true });
  } catch (error) {
    if (partialFile.exists) partialFile.delete();
    throw error;
  }
}

export async function removeDownload(workId: string): Promise<void> {
  const file = getRecordingFile(workId);
  if (file.exists) file.delete();
}
