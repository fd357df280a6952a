import { GET_PHOTO_UPLOAD_URL } from '@/domain/media/mediaContracts';
import { createTestServices } from '@/test/createTestServices';

import { createPresignedMediaStore } from './createPresignedMediaStore';

jest.mock('./readFileBytes', () => ({ readFileBytes: async () => new ArrayBuffer(8) }));

function uploadPhoto() {
  const { functionsClient } = createTestServices();
  functionsClient.setHandler(GET_PHOTO_UPLOAD_URL, () => ({ url: 'url', storageKey: 'key' }));
  return createPresignedMediaStore(functionsClient).upload('page', 'file:///page.jpg');
}

afterEach(() => jest.restoreAllMocks());

it('reports a dropped upload as offline', async () => {
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));

  await expect(uploadPhoto()).rejects.toMatchObject({ reason: 'offline' });
});

it('reports an upload that the storage server rejects as failed', async () => {
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response(null, { status: 403 }));

  await expect(uploadPhoto()).rejects.toMatchObject({ reason: 'failed' });
});
