import { BackendError } from '@/domain/backend/BackendError';
import {
  MAX_COMMIT_RECORD_COUNT,
  type RemoteDocument,
  type RevisionCommit,
  type RevisionRange,
} from '@/domain/sync/syncProtocol';
import type { Auth } from '@/services/auth/auth';
import type { NetworkMonitor } from '@/services/networkMonitor';
import type { FieldFilter, ListOptions, RemoteStore } from '@/services/remoteStore/remoteStore';

type Fields = Record<string, unknown>;

const MATCHING_SIGNS = { '==': [0], '<': [-1], '<=': [-1, 0], '>': [1], '>=': [0, 1] };

function compareValues(first: unknown, second: unknown) {
  if (first === second) return 0;
  return (first as number) < (second as number) ? -1 : 1;
}

/** One device's connection to an in-memory Firestore that applies the rules of the sync protocol. */
export class MemoryRemoteStore implements RemoteStore {
  /** A commit that writes one of these paths is refused, as if its fields were invalid. */
  readonly invalidPaths = new Set<string>();
  /** Counted as Firestore bills them: a request without results is one read. */
  readCount = 0;
  writeCount = 0;

  /** Devices share a server by sharing `documentsByPath`. Set an entry to write as the server. */
  constructor(
    private readonly networkMonitor: NetworkMonitor,
    private readonly auth: Auth,
    readonly documentsByPath = new Map<string, Fields>(),
  ) {}

  async getDocument(path: string): Promise<RemoteDocument | null> {
    await this.assertAccess(path);
    this.readCount += 1;
    const fields = this.documentsByPath.get(path);
    return fields ? { ...fields, id: path.slice(path.lastIndexOf('/') + 1) } : null;
  }

  async listDocuments(path: string, options: ListOptions = {}) {
    await this.assertAccess(path);
    return this.countReads(this.findDocuments(path, options).slice(0, options.limit));
  }

  async countDocuments(path: string, where?: FieldFilter[]) {
    await this.assertAccess(path);
    this.readCount += 1;
    return this.findDocuments(path, { where }).length;
  }

  async listChanges(path: string, range: RevisionRange) {
    await this.assertAccess(path);
    const { revision, id } = range.startAfter ?? { revision: 0, id: '' };
    const documents = this.findDocuments(path, {
      where: [
        ['revision', '>', range.afterRevision],
        ['revision', '>=', revision],
        ['revision', '<=', range.throughRevision],
      ],
      orderBy: [['revision', 'asc']],
    }).filter((document) => document.revision !== revision || document.id > id);
    return this.countReads(documents.slice(0, range.limit));
  }

  async commitRevision({ headPath, revision, writes }: RevisionCommit) {
    await this.assertAccess(headPath);
    const headRevision = Number(this.documentsByPath.get(headPath)?.revision ?? 0);
    const isAllowed =
      revision === headRevision + 1 &&
      writes.length <= MAX_COMMIT_RECORD_COUNT &&
      writes.every(({ path, fields }) => this.isValidWrite(path, fields));
    if (!isAllowed) throw new BackendError('refused');

    this.documentsByPath.set(headPath, { revision });
    writes.forEach(({ path, fields }) => this.documentsByPath.set(path, { ...fields, revision }));
    this.writeCount += writes.length + 1;
  }

  private isValidWrite(path: string, fields: Fields) {
    const storedUpdatedAt = Number(this.documentsByPath.get(path)?.updatedAt ?? -Infinity);
    return !this.invalidPaths.has(path) && Number(fields.updatedAt) > storedUpdatedAt;
  }

  private findDocuments(path: string, { where = [], orderBy = [] }: ListOptions) {
    const documents: RemoteDocument[] = [];
    const prefix = `${path}/`;
    this.documentsByPath.forEach((fields, documentPath) => {
      if (!documentPath.startsWith(prefix) || documentPath.includes('/', prefix.length)) return;
      const isMatch = where.every(
        ([field, operator, value]) =>
          field in fields && MATCHING_SIGNS[operator].includes(compareValues(fields[field], value)),
      );
      if (isMatch) documents.push({ ...fields, id: documentPath.slice(prefix.length) });
    });
    return documents.sort((first, second) => {
      for (const [field, direction] of orderBy) {
        const sign = compareValues(first[field], second[field]);
        if (sign !== 0) return direction === 'asc' ? sign : -sign;
      }
      return compareValues(first.id, second.id);
    });
  }

  private countReads(documents: RemoteDocument[]) {
    this.readCount += Math.max(1, documents.length);
    return documents;
  }

  private async assertAccess(path: string) {
    if (!this.networkMonitor.isOnline()) throw new BackendError('offline');
    const [rootCollection, ownerId] = path.split('/');
    if (rootCollection === 'users' && ownerId !== (await this.auth.getUserId())) {
      throw new BackendError('refused');
    }
  }
}
