import type { Firestore } from 'firebase-admin/firestore';

import { EXCHANGE_SIGN_IN_CODE } from '@/domain/account/accountContracts';

import { definePublicCallable } from '../platform/defineCallable';
import { RefusalError } from '../platform/errors';
import { assertNotDeleted } from './deletedUsers';
import { getSignInCodes, hashToken, type SignInCode } from './signInCodes';

/** Reads and deletes `code` atomically, so that it allows one attempt. */
function consumeCode(firestore: Firestore, code: string): Promise<SignInCode | undefined> {
  const reference = getSignInCodes(firestore).doc(hashToken(code));
  return firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(reference);
    if (snapshot.exists) transaction.delete(reference);
    return snapshot.data();
  });
}

export const exchangeSignInCode = definePublicCallable(
  EXCHANGE_SIGN_IN_CODE,
  async ({ input }, { auth, firestore, clock }) => {
    const signInCode = await consumeCode(firestore, input.code);
    const isValid =
      signInCode !== undefined &&
      clock.getNowMs() < signInCode.expiresAt &&
      hashToken(input.codeVerifier) === signInCode.codeChallenge;
    if (!isValid) throw new RefusalError('invalidCode');

    // Signing in with a custom token would create the deleted Auth user again.
    await assertNotDeleted(firestore, signInCode.uid);
    const { uid, email = '' } = await auth.getUser(signInCode.uid);
    return { customToken: await auth.createCustomToken(uid), account: { uid, email } };
  },
);
