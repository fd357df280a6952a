import type { RemoteDocument, RevisionCommit, RevisionRange } from '@/domain/sync/syncProtocol';

export type FieldFilter = [
  field: string,
  operator: '==' | '<' | '<=' | '>' | '>=',
  value: string | number | boolean,
];

export type ListOptions = {
  where?: FieldFilter[];
  orderBy?: [field: string, direction: 'asc' | 'desc'][];
  limit?: number;
};

/**
 * Cloud Firestore. Each method rejects with a `BackendError`: `offline` without a response in time,
 * and `refused` when the security rules deny the request. Parse what it returns with a schema.
 */
export type RemoteStore = {
  /** Resolves to null when the document does not exist. */
  getDocument(documentPath: string): Promise<RemoteDocument | null>;
  listDocuments(collectionPath: string, options?: ListOptions): Promise<RemoteDocument[]>;
  countDocuments(collectionPath: string, where?: FieldFilter[]): Promise<number>;
  /** Resolves to one page of documents, ordered by `revision` and then by id. */
  listChanges(collectionPath: string, range: RevisionRange): Promise<RemoteDocument[]>;
  /** Writes the head and the documents atomically. Refused unless the head is at `revision - 1`. */
  commitRevision(commit: RevisionCommit): Promise<void>;
};
