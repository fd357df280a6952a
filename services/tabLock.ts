/** Stealing this lock tells its holder to stop. */
const ACTIVE_LOCK_NAME = 'spor-la-bac/active';

/** Held until the tab's last write has ended. */
const DATA_LOCK_NAME = 'spor-la-bac/data';

/** Covers a reload, where the previous page releases its locks a moment later. */
const ACTIVE_LOCK_TIMEOUT_MS = 1_500;

/** A tab that the browser has frozen never releases its lock. */
const DATA_LOCK_TIMEOUT_MS = 5_000;

type HeldLock = {
  /** Resolves when another tab steals the lock. */
  whenStolen: Promise<void>;
  release: () => void;
};

/** Resolves to null when `options.signal` aborts the request. */
function requestLock(name: string, options: LockOptions): Promise<HeldLock | null> {
  return new Promise((resolveRequest) => {
    const whenStolen: Promise<void> = new Promise((resolveStolen) => {
      const holdLock = (): Promise<void> =>
        new Promise((release) => resolveRequest({ whenStolen, release }));
      navigator.locks.request(name, options, holdLock).catch(() => {
        resolveRequest(null);
        resolveStolen();
      });
    });
  });
}

/**
 * Gives this browser tab exclusive use of the stored data. Resolves to null when another tab has it
 * and `isTakeOver` is false. After `whenStolen`, stop writing and call `release`.
 */
export async function acquireTabLock(isTakeOver: boolean): Promise<HeldLock | null> {
  const activeLock = await requestLock(
    ACTIVE_LOCK_NAME,
    isTakeOver ? { steal: true } : { signal: AbortSignal.timeout(ACTIVE_LOCK_TIMEOUT_MS) },
  );
  if (!activeLock) return null;

  const dataLock =
    (await requestLock(DATA_LOCK_NAME, { signal: AbortSignal.timeout(DATA_LOCK_TIMEOUT_MS) })) ??
    (await requestLock(DATA_LOCK_NAME, { steal: true }));
  return dataLock && { whenStolen: activeLock.whenStolen, release: dataLock.release };
}
