import { z } from 'zod';

import type { BaseRecord } from '../records/baseRecordSchema';

export const MAX_COMMIT_RECORD_COUNT = 400;

/** In UTF-16 code units of JSON, so at most 3 MB of UTF-8. */
const MAX_COMMIT_LENGTH = 1_000_000;

/** A document's fields, with its id. */
export type RemoteDocument = { id: string } & Record<string, unknown>;

export const headSchema = z.object({ revision: z.int() });

export const syncMetadataSchema = z.object({
  id: z.string(),
  revision: z.int(),
  /** Identifies the run of the app that wrote this version. */
  writerId: z.string(),
});

export type RevisionRange = {
  afterRevision: number;
  throughRevision: number;
  /** The last document of the previous page. */
  startAfter?: { revision: number; id: string };
  limit: number;
};

export type RevisionCommit = {
  headPath: string;
  revision: number;
  /** Each document also gets `revision`. */
  writes: { path: string; fields: Record<string, unknown> }[];
};

export function getHeadPath(userId: string): string {
  return `users/${userId}/sync/head`;
}

export function getCollectionPath(userId: string, collection: string): string {
  return `users/${userId}/${collection}`;
}

export function getRecordPath(userId: string, collection: string, id: string): string {
  return `${getCollectionPath(userId, collection)}/${id}`;
}

/** Omits `id`, `isDirty` and undefined values, which Firestore rejects. */
export function getRemoteFields(record: BaseRecord, writerId: string): Record<string, unknown> {
  return JSON.parse(JSON.stringify({ ...record, id: undefined, isDirty: undefined, writerId }));
}

/** Splits `entries`, in order, into groups that each fit in one commit. */
export function splitIntoCommits<Entry>(entries: readonly Entry[]): Entry[][] {
  const groups: Entry[][] = [];
  let groupLength = 0;
  for (const entry of entries) {
    const { length } = JSON.stringify(entry);
    const group = groups.at(-1);
    groupLength += length;
    if (group && group.length < MAX_COMMIT_RECORD_COUNT && groupLength <= MAX_COMMIT_LENGTH) {
      group.push(entry);
    } else {
      groups.push([entry]);
      groupLength = length;
    }
  }
  return groups;
}
