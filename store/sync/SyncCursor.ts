import { nanoid } from '@reduxjs/toolkit';
import { z } from 'zod';

import { SYNCED_COLLECTION_NAMES } from '@/domain/sync/syncedCollections';
import type { KeyValueStore } from '@/services/keyValueStore/keyValueStore';
import { parseValue, serializeValue } from '@/store/persistence/storageFormat';
import { getCursorKey } from '@/store/persistence/storageKeys';

const cursorStateSchema = z.object({
  revision: z.int(),
  /** The collections that `revision` covers. A release that adds one must pull from the start. */
  collections: z.array(z.string()),
});

export type CursorState = z.infer<typeof cursorStateSchema>;

type TaskQueue = { enqueueTask<Result>(runTask: () => Promise<Result>): Promise<Result> };

/** The last server revision whose records are all stored on this device. */
export class SyncCursor {
  /** Marks this store's uploads. Not stored, because a backup would copy it to a second device. */
  writerId = nanoid();
  private state: CursorState | undefined;
  private readonly key: string;
  private readonly incompleteCollections = new Set<string>();

  constructor(
    ownerId: string,
    private readonly keyValueStore: KeyValueStore,
    private readonly taskQueue: TaskQueue,
  ) {
    this.key = getCursorKey(ownerId);
  }

  loadState(): Promise<CursorState> {
    return this.taskQueue.enqueueTask(async () => {
      if (this.state) return this.state;
      const [value] = await this.keyValueStore.getMany([this.key]);
      const storedState = parseValue(value, cursorStateSchema);
      const collections = SYNCED_COLLECTION_NAMES;
      if (storedState && collections.every((name) => storedState.collections.includes(name))) {
        this.state = storedState;
        return storedState;
      }
      return this.saveState({ revision: 0, collections });
    });
  }

  /** Does nothing if the cursor was reset after `previousState` was loaded. */
  setRevision(previousState: CursorState, revision: number): Promise<void> {
    return this.taskQueue.enqueueTask(async () => {
      if (this.state !== previousState) return;
      const collections = SYNCED_COLLECTION_NAMES.filter(
        (name) => !this.incompleteCollections.has(name),
      );
      await this.saveState({ ...previousState, revision, collections });
    });
  }

  /** Records that a pull skipped a document, so that the next start pulls everything again. */
  markIncomplete(collection: string): void {
    this.incompleteCollections.add(collection);
  }

  /**
   * Makes the next pull fetch every record. `writerId` changes too, because a local record may no
   * longer descend from this device's earlier uploads. Call it from within a task of `taskQueue`.
   */
  async resetState(): Promise<void> {
    this.state = undefined;
    this.writerId = nanoid();
    await this.keyValueStore.removeMany([this.key]);
  }

  private async saveState(state: CursorState): Promise<CursorState> {
    await this.keyValueStore.setMany([[this.key, serializeValue(state)]]);
    this.state = state;
    return state;
  }
}
