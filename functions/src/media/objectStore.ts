/** A private bucket. A method rejects when the storage server fails. */
export type ObjectStore = {
  /** Resolves to null when `key` does not exist. */
  getObject(key: string): Promise<Uint8Array | null>;
  putObject(key: string, bytes: Uint8Array<ArrayBuffer>, contentType: string): Promise<void>;
  /** Also succeeds when `key` does not exist. */
  deleteObject(key: string): Promise<void>;
  /** Deletes every object whose key starts with `prefix`. */
  deleteObjects(prefix: string): Promise<void>;
  /** Signs a PUT that the storage server accepts only with this exact type and size. */
  getUploadUrl(key: string, file: { contentType: string; byteCount: number }): Promise<string>;
  /** Resolves to null when `key` does not exist. */
  getDownloadUrl(key: string, lifetimeSeconds: number): Promise<string | null>;
};
