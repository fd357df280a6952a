import { EXCHANGE_SIGN_IN_CODE, EXPORT_ACCOUNT_DATA } from '@/domain/account/accountContracts';
import { connectTestClient } from '@/test/emulator/testClient';
import { adminServices, createTestUser } from '@/test/emulator/testUsers';

import { getDeletedUsers } from '../account/deletedUsers';
import { getSignInCodes, hashToken } from '../account/signInCodes';

describe('a callable, through functionsClient', () => {
  it('answers a signed-in student', async () => {
    const { functionsClient } = await connectTestClient(await createTestUser());

    const output = await functionsClient.callFunction(EXPORT_ACCOUNT_DATA, {});

    expect(output).toEqual({ documents: {} });
  });

  it('rejects a guest as unauthenticated', async () => {
    const { functionsClient } = await connectTestClient();

    const call = functionsClient.callFunction(EXPORT_ACCOUNT_DATA, {});

    await expect(call).rejects.toMatchObject({ reason: 'unauthenticated' });
  });

  it('rejects the still valid token of a deleted user', async () => {
    const user = await createTestUser();
    const { functionsClient } = await connectTestClient(user);
    await getDeletedUsers(adminServices.firestore).doc(user.uid).set({ requestedAt: Date.now() });

    const call = functionsClient.callFunction(EXPORT_ACCOUNT_DATA, {});

    await expect(call).rejects.toMatchObject({
      reason: 'unauthenticated',
      refusalCode: 'accountDeleted',
    });
  });

  it('refuses input that fails the schema', async () => {
    const { functionsClient } = await connectTestClient();

    const call = functionsClient.callFunction(EXCHANGE_SIGN_IN_CODE, {
      code: '',
      codeVerifier: '',
    });

    await expect(call).rejects.toMatchObject({ reason: 'refused', refusalCode: 'invalidInput' });
  });

  it('reports an exception in the handler as failed', async () => {
    const { functionsClient } = await connectTestClient();
    const code = hashToken(crypto.randomUUID());
    await getSignInCodes(adminServices.firestore)
      .doc(hashToken(code))
      .set({ uid: 'unknown-user', codeChallenge: hashToken(code), expiresAt: Infinity });

    const call = functionsClient.callFunction(EXCHANGE_SIGN_IN_CODE, { code, codeVerifier: code });

    await expect(call).rejects.toMatchObject({ reason: 'failed' });
  });
});
