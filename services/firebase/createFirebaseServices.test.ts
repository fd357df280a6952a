import { DELETE_ACCOUNT } from '@/domain/account/accountContracts';

import { createFirebaseServices } from './createFirebaseServices';

describe('a build without a Firebase config', () => {
  const { auth, functionsClient, remoteStore } = createFirebaseServices(undefined);

  it.each([
    ['the sign-in page', () => auth.getSignInPageUrl()],
    ['a function', () => functionsClient.callFunction(DELETE_ACCOUNT, {})],
    ['a document', () => remoteStore.getDocument('pastPapers/2026')],
  ])('reports %s as offline', async (_target, sendRequest) => {
    await expect(sendRequest()).rejects.toMatchObject({ reason: 'offline' });
  });
});
