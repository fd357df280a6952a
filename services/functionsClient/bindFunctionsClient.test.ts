import { DELETE_ACCOUNT } from '@/domain/account/accountContracts';
import { createTestServices } from '@/test/createTestServices';

import { bindFunctionsClient } from './bindFunctionsClient';

function callAsOwner({ ownerUid, sessionUid }) {
  const services = createTestServices();
  services.functionsClient.setHandler(DELETE_ACCOUNT, () => ({}));
  services.auth.setUserId(sessionUid);
  return bindFunctionsClient(services, ownerUid).callFunction(DELETE_ACCOUNT, {});
}

it('calls the function with the owner’s own session', async () => {
  await expect(callAsOwner({ ownerUid: 'ana', sessionUid: 'ana' })).resolves.toEqual({});
});

it.each([
  { ownerUid: 'ana', sessionUid: 'dan' },
  { ownerUid: 'ana', sessionUid: null },
  { ownerUid: undefined, sessionUid: 'dan' },
  { ownerUid: undefined, sessionUid: null },
])('rejects owner $ownerUid with session $sessionUid', async (uids) => {
  await expect(callAsOwner(uids)).rejects.toMatchObject({ reason: 'unauthenticated' });
});
