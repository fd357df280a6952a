const objectUrlsByFileName = new Map<string, string>();

/** Downloads the file. */
export async function shareJsonFile(fileName: string, json: string): Promise<void> {
  deleteSharedFile(fileName);
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
  link.download = fileName;
  objectUrlsByFileName.set(fileName, link.href);
  link.click();
}

export function deleteSharedFile(fileName: string): void {
  const objectUrl = objectUrlsByFileName.get(fileName);
  if (objectUrl) URL.revokeObjectURL(objectUrl);
}
