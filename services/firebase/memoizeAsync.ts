/** Returns a function that runs `load` once, and again only after a rejection. */
export function memoizeAsync<Value>(load: () => Promise<Value>): () => Promise<Value> {
  let cachedPromise: Promise<Value> | undefined;

  return () => {
    cachedPromise ??= load().catch((error: unknown) => {
      cachedPromise = undefined;
      throw error;
    });
    return cachedPromise;
  };
}
