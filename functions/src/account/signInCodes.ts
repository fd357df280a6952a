import { createHash } from 'node:crypto';

import type { CollectionReference, Firestore } from 'firebase-admin/firestore';

export const SIGN_IN_CODE_LIFETIME_MS = 2 * 60_000;

export type SignInCode = { uid: string; codeChallenge: string; expiresAt: number };

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

/** A document's id is `hashToken(code)`, so the database holds no usable code. */
export function getSignInCodes(firestore: Firestore): CollectionReference<SignInCode> {
  return firestore.collection('signInCodes') as CollectionReference<SignInCode>;
}
