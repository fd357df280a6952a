import { randomBytes } from 'node:crypto';

import { CREATE_SIGN_IN_CODE } from '@/domain/account/accountContracts';

import { defineCallable } from '../platform/defineCallable';
import { RefusalError } from '../platform/errors';
import { getSignInCodes, hashToken, SIGN_IN_CODE_LIFETIME_MS } from './signInCodes';

const CODE_BYTE_COUNT = 32;

export const createSignInCode = defineCallable(
  CREATE_SIGN_IN_CODE,
  async ({ uid, signInProvider, input }, { firestore, clock, signInSettings }) => {
    const { redirectUri, state, codeChallenge } = input;
    // Otherwise an ID token copied from the app could be exchanged for a permanent session.
    if (signInProvider !== 'password') throw new RefusalError('passwordRequired');
    if (!signInSettings.isRedirectAllowed(redirectUri)) throw new RefusalError('invalidRedirect');

    const code = randomBytes(CODE_BYTE_COUNT).toString('base64url');
    const expiresAt = clock.getNowMs() + SIGN_IN_CODE_LIFETIME_MS;
    await getSignInCodes(firestore).doc(hashToken(code)).create({ uid, codeChallenge, expiresAt });

    return { callbackUrl: `${redirectUri}?${new URLSearchParams({ code, state })}` };
  },
);
