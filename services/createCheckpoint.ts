const TIME_SLICE_MS = 50;

export type ProgressOptions = {
  /** Receives the finished share of the work, from 0 to 1. */
  onProgress?: (progress: number) => void;
  signal?: AbortSignal;
};

export type Checkpoint = (progress: number) => Promise<void>;

/**
 * Returns a function to await between steps of a long computation. Once per time slice, it reports
 * progress and yields to the event loop. It rejects after `signal` is aborted.
 */
export function createCheckpoint({ onProgress, signal }: ProgressOptions): Checkpoint {
  let sliceStartMs = performance.now();

  return async (progress) => {
    if (!signal?.aborted && performance.now() - sliceStartMs >= TIME_SLICE_MS) {
      onProgress?.(progress);
      // React Native runs setImmediate as a microtask, which lets no touch event through.
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartMs = performance.now();
    }
    if (signal?.aborted) throw new Error('signal was aborted');
  };
}
