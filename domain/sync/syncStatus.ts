import type { BackendFailureReason } from '../backend/BackendError';

/** `idle` until the first run, then `syncing` or the outcome of the last run. */
export type SyncStatus = 'idle' | 'syncing' | 'synced' | BackendFailureReason;
