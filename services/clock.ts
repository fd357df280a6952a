export type Clock = {
  /** Returns the current time in epoch milliseconds. */
  getNowMs(): number;
};

export const systemClock: Clock = { getNowMs: () => Date.now() };
