export type BackendFailureReason =
  /** No response arrived. The server may have processed the request. */
  | 'offline'
  /** Nobody is signed in, the sign-in expired or the account was deleted. */
  | 'unauthenticated'
  /** The server rejected the request, and would reject it again. */
  | 'refused'
  /** The server failed. A retry may succeed. */
  | 'failed';

type BackendErrorOptions = { refusalCode?: string; cause?: unknown };

export class BackendError extends Error {
  /** Names the rule behind a `refused` reason, such as `invalidInput`. */
  readonly refusalCode: string | undefined;

  constructor(
    readonly reason: BackendFailureReason,
    { refusalCode, cause }: BackendErrorOptions = {},
  ) {
    super(`The back-end request failed with reason ${refusalCode ?? reason}`, { cause });
    this.name = 'BackendError';
    this.refusalCode = refusalCode;
  }
}

export function getFailureReason(error: unknown): BackendFailureReason {
  return error instanceof BackendError ? error.reason : 'failed';
}
