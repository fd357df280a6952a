/** Stealing this lock tells its holder to stop. */
const ACTIVE_LOCK_NAME = 'spor-la-bac/active';

/** Held until the tab's last write has ended. */
const DATA_LOCK_NAME = 'spor-la-bac/data';

/** Covers a reload, where the previous page releases its locks a moment later. */
const ACTIVE_LOCK_TIMEOUT_MS = 1_500;

const PING_CHANNEL_NAME = 'spor-la-bac/ping';

/** A tab that the browser has frozen neither answers a ping nor releases its lock. */
const PING_TIMEOUT_MS = 5_000;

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

/** Waits for as long as the holder answers pings, however slow its writes are, and then steals. */
async function requestDataLock(channel: BroadcastChannel): Promise<HeldLock | null> {
  let hasHolderAnswered = true;
  channel.onmessage = ({ data }) => {
    if (data === 'pong') hasHolderAnswered = true;
  };
  while (hasHolderAnswered) {
    hasHolderAnswered = false;
    channel.postMessage('ping');
    const lock = await requestLock(DATA_LOCK_NAME, {
      signal: AbortSignal.timeout(PING_TIMEOUT_MS),
    });
    if (lock) return lock;
  }
  return requestLock(DATA_LOCK_NAME, { steal: true });
}

function answerPings(channel: BroadcastChannel): void {
  channel.onmessage = ({ data }) => {
    if (data === 'ping') channel.postMessage('pong');
  };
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

  const channel = new BroadcastChannel(PING_CHANNEL_NAME);
  const dataLock = await requestDataLock(channel);
  if (!dataLock) return null;

  answerPings(channel);
  return {
    whenStolen: activeLock.whenStolen,
    release: () => {
      channel.close();
      dataLock.release();
    },
  };
}
