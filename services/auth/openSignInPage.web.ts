/**
 * Leaves the app, which starts again at the callback URL. Resolves only when the back button
 * restores this page from the browser's cache.
 */
export function openSignInPage(pageUrl: string): Promise<null> {
  location.assign(pageUrl);
  return new Promise((resolve) =>
    addEventListener('pageshow', () => resolve(null), { once: true }),
  );
}
