/** Each emulated function starts its own process on the first call. */
export const FUNCTION_WAIT_OPTIONS = { timeout: 90_000 };
