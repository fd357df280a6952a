/** A verification makes up to four requests in sequence, within a function's 30 s. */
const REQUEST_TIMEOUT_MS = 6_000;

/** `body` is undefined when the response is not JSON. */
export type StoreResponse = { status: number; body: unknown };

export async function sendStoreRequest(url: string, init: RequestInit): Promise<StoreResponse> {
  const response = await fetch(url, { ...init, signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
  return { status: response.status, body: await response.json().catch(() => undefined) };
}

/** Returns the body of a successful response, and throws for any other. */
export function getSuccessBody({ status, body }: StoreResponse): unknown {
  if (status >= 300)
    throw new Error(`The store returned status ${status}: ${JSON.stringify(body)}`);
  return body;
}
