/** The Firebase session. Each method loads the Firebase SDK and rejects with a `BackendError`. */
export type Auth = {
  /** Resolves to the uid of the stored session, offline too, or to null without a session. */
  getUserId(): Promise<string | null>;
  /** Calls `listener` with the current uid and after each change. Returns the unsubscribe function. */
  onUserChange(listener: (uid: string | null) => void): () => void;
  /** Resolves to the address of the sign-in page, once the server has answered. */
  getSignInPageUrl(): Promise<string>;
  signInWithCustomToken(customToken: string): Promise<void>;
  signOut(): Promise<void>;
};
