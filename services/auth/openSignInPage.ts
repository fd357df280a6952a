import { openAuthSessionAsync } from 'expo-web-browser';

/** Resolves to the callback URL, or to null when the student left the page without one. */
export async function openSignInPage(pageUrl: string, redirectUri: string): Promise<string | null> {
  // The page sets no cookie, and iOS asks for no consent before an ephemeral session.
  const result = await openAuthSessionAsync(pageUrl, redirectUri, { preferEphemeralSession: true });
  return result.type === 'success' ? result.url : null;
}
