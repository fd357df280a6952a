import { File, Paths } from 'expo-file-system';

function getFile(storageKey: string): File {
  return new File(Paths.document, 'fakeMediaStore', storageKey);
}

export async function saveMediaFile(storageKey: string, bytes: ArrayBuffer): Promise<void> {
  const file = getFile(storageKey);
  file.create({ intermediates: true, overwrite: true });
  file.write(new Uint8Array(bytes));
}

export async function getMediaFileUrl(storageKey: string): Promise<string | null> {
  const file = getFile(storageKey);
  return file.exists ? file.uri : null;
}

export async function removeMediaFile(storageKey: string): Promise<void> {
  const file = getFile(storageKey);
  if (file.exists) file.delete();
}
