import type { Page } from '@playwright/test';

export const FIRESTORE_URL_PATTERN = '**/databases/**';

/** The Firestore SDK gives status 500 the same code as no response, which would read as offline. */
const HTTP_TOO_MANY_REQUESTS = 429;

/** Delays the requests that match `urlPattern` until the returned function is called. */
export async function pauseRequests(page: Page, urlPattern: string) {
  let resumeRequests = () => {};
  const whenResumed = new Promise<void>((resolve) => (resumeRequests = resolve));
  await page.route(urlPattern, (route) => whenResumed.then(() => route.fallback()));
  return resumeRequests;
}

/** Fails the requests that match `urlPattern` without a response, which the app reads as offline. */
export async function abortRequests(page: Page, urlPattern: string) {
  await page.route(urlPattern, (route) => route.abort());
}

/** Answers the Cloud Function or Firestore requests that match `urlPattern` with a server error. */
export async function failRequests(
  page: Page,
  urlPattern: string,
  reason: 'failed' | 'refused' = 'failed',
) {
  const error = {
    status: 'RESOURCE_EXHAUSTED',
    message: 'Injected server error',
    details: { reason },
  };
  await page.route(urlPattern, (route) =>
    route.fulfill({ status: HTTP_TOO_MANY_REQUESTS, json: { error } }),
  );
}
