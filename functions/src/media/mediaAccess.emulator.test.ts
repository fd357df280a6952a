import { millisecondsInDay } from 'date-fns/constants';

import { getPhotoKey } from '@/domain/media/mediaKeys';
import { TEST_NOW_MS } from '@/test/createTestServices';
import { callHandler, createTestServerServices } from '@/test/emulator/testServer';
import { createTestUser } from '@/test/emulator/testUsers';

import { getAudioUrl } from './getAudioUrl';
import { getPhotoUploadUrl } from './getPhotoUploadUrl';
import { getPhotoUrl } from './getPhotoUrl';
import { removePhoto } from './removePhoto';

const UPLOAD_INPUT = { pageId: 'page', byteCount: 1000 };

const services = createTestServerServices();

async function createExpiredUser() {
  services.clock.setNowMs(TEST_NOW_MS - 366 * millisecondsInDay);
  const user = await createTestUser({ services, isPremium: true });
  services.clock.setNowMs(TEST_NOW_MS);
  return user;
}

it.each([
  ['a guest', undefined, 'signedOut'],
  ['a free user', 'ana', 'premiumRequired'],
])('refuses an upload by %s', async (_name, uid, refusalCode) => {
  const call = callHandler(getPhotoUploadUrl, services, { uid, input: UPLOAD_INPUT });

  await expect(call).rejects.toMatchObject({ refusalCode });
});

it('refuses an upload by an expired user', async () => {
  const { uid } = await createExpiredUser();

  const call = callHandler(getPhotoUploadUrl, services, { uid, input: UPLOAD_INPUT });

  await expect(call).rejects.toMatchObject({ refusalCode: 'premiumRequired' });
});

it('lets an expired user read an own photo', async () => {
  const { uid } = await createExpiredUser();
  const input = { storageKey: getPhotoKey(uid, 'page') };

  expect((await callHandler(getPhotoUrl, services, { uid, input })).url).not.toBeNull();
});

it('refuses a pageId that contains a path', async () => {
  const input = { ...UPLOAD_INPUT, pageId: '../dan/page' };

  const call = callHandler(getPhotoUploadUrl, services, { uid: 'ana', input });

  await expect(call).rejects.toMatchObject({ refusalCode: 'invalidInput' });
});

it.each(['photos/ana/../dan/page.jpg', 'photos/anamaria/page.jpg', 'audio/ion.m4a'])(
  'refuses to remove %s',
  async (storageKey) => {
    const call = callHandler(removePhoto, services, { uid: 'ana', input: { storageKey } });

    await expect(call).rejects.toMatchObject({ refusalCode: 'forbiddenStorageKey' });
  },
);

it.each(['photos/ana/page.jpg', 'audio/../photos/ana/page.m4a'])(
  'refuses %s as a recording',
  async (storageKey) => {
    const call = callHandler(getAudioUrl, services, { input: { storageKey } });

    await expect(call).rejects.toMatchObject({ refusalCode: 'forbiddenStorageKey' });
  },
);
