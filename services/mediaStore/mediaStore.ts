/** The students' photos and the audio commentaries. A method rejects with a `BackendError`. */
export type MediaStore = {
  /** Stores the signed-in student's photo and resolves to its key. A repeat replaces the photo. */
  upload(pageId: string, jpegUri: string): Promise<string>;
  /** Resolves to a short-lived URL, or to null when nothing is stored under `storageKey`. */
  getUrl(storageKey: string): Promise<string | null>;
  /** Also succeeds when nothing is stored under `storageKey`. */
  remove(storageKey: string): Promise<void>;
};
