import { BackendError } from '@/domain/backend/BackendError';
import { getPhotoKey } from '@/domain/media/mediaKeys';
import type { Auth } from '@/services/auth/auth';
import type { MediaStore } from '@/services/mediaStore/mediaStore';
import type { NetworkMonitor } from '@/services/networkMonitor';

/** Reads no files: the URL of an uploaded photo is its `jpegUri`. */
export class MemoryMediaStore implements MediaStore {
  /** Set an entry to publish a recording. */
  readonly urlsByKey = new Map<string, string>();
  /** While set, every upload rejects with it. */
  uploadError: Error | undefined;

  constructor(
    private readonly networkMonitor: NetworkMonitor,
    private readonly auth: Auth,
  ) {}

  async upload(pageId: string, jpegUri: string) {
    this.assertOnline();
    if (this.uploadError) throw this.uploadError;
    const uid = await this.auth.getUserId();
    if (!uid) throw new BackendError('unauthenticated');

    const storageKey = getPhotoKey(uid, pageId);
    this.urlsByKey.set(storageKey, jpegUri);
    return storageKey;
  }

  async getUrl(storageKey: string) {
    this.assertOnline();
    return this.urlsByKey.get(storageKey) ?? null;
  }

  async remove(storageKey: string) {
    this.assertOnline();
    this.urlsByKey.delete(storageKey);
  }

  private assertOnline() {
    if (!this.networkMonitor.isOnline()) throw new BackendError('offline');
  }
}
