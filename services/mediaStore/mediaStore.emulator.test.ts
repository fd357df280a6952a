import 'fake-indexeddb/auto';

import { randomUUID } from 'node:crypto';

import { createFakeMediaStore } from '@/dev/fakeMediaStore';
import {
  GET_AUDIO_URL,
  GET_PHOTO_UPLOAD_URL,
  GET_PHOTO_URL,
  REMOVE_PHOTO,
} from '@/domain/media/mediaContracts';
import { getAudioKey, getPhotoKey, MAX_PHOTO_BYTE_COUNT } from '@/domain/media/mediaKeys';
import { deleteAccount } from '@/functions/src/account/deleteAccount';
import { getAudioUrl } from '@/functions/src/media/getAudioUrl';
import { getPhotoUploadUrl } from '@/functions/src/media/getPhotoUploadUrl';
import { getPhotoUrl } from '@/functions/src/media/getPhotoUrl';
import { removePhoto } from '@/functions/src/media/removePhoto';
import type { CallableDefinition } from '@/functions/src/platform/defineCallable';
import { createTestServices } from '@/test/createTestServices';
import { callHandler, createTestServerServices } from '@/test/emulator/testServer';
import { createTestUser } from '@/test/emulator/testUsers';
import { describeWithS3, testObjectStore } from '@/test/testObjectStore';

import { createPresignedMediaStore } from './createPresignedMediaStore';
import type { MediaStore } from './mediaStore';

// Node has the browser's file APIs, and not the phone's.
jest.mock('./readFileBytes', () => jest.requireActual('./readFileBytes.web'));
jest.mock('@/dev/mediaFiles', () => jest.requireActual('@/dev/mediaFiles.web'));

const AUDIO_KEY = getAudioKey('contract-test');

const { auth, networkMonitor, functionsClient } = createTestServices();
const services = createTestServerServices({ objectStore: testObjectStore });
let uid: string;

function createFileUri(content: string) {
  return URL.createObjectURL(new Blob([content]));
}

function createHandler<Output>(definition: CallableDefinition<Output>) {
  return async (input: unknown) =>
    callHandler(definition, services, { uid: (await auth.getUserId()) ?? undefined, input });
}

beforeEach(async () => {
  ({ uid } = await createTestUser({ services, isPremium: true }));
  auth.setUserId(uid);
});

function defineContractTests(mediaStore: MediaStore) {
  async function downloadText(storageKey: string) {
    const url = await mediaStore.getUrl(storageKey);
    return url && (await fetch(url)).text();
  }

  it('serves an uploaded photo', async () => {
    const storageKey = await mediaStore.upload('page', createFileUri('photo'));

    expect(await downloadText(storageKey)).toBe('photo');
  });

  it('replaces the photo on a repeated upload', async () => {
    const storageKey = await mediaStore.upload('page', createFileUri('first'));

    await mediaStore.upload('page', createFileUri('second'));

    expect(await downloadText(storageKey)).toBe('second');
  });

  it('has no URL for a removed photo', async () => {
    const storageKey = await mediaStore.upload('page', createFileUri('photo'));

    await mediaStore.remove(storageKey);

    expect(await mediaStore.getUrl(storageKey)).toBeNull();
  });

  it('accepts the removal of a missing photo', async () => {
    await expect(mediaStore.remove(getPhotoKey(uid, 'missing'))).resolves.toBeUndefined();
  });

  it('accepts a photo of exactly 5 MB', async () => {
    const uri = createFileUri('x'.repeat(MAX_PHOTO_BYTE_COUNT));

    expect(await mediaStore.upload('page', uri)).toBe(getPhotoKey(uid, 'page'));
  });

  it('refuses a photo over 5 MB', async () => {
    const upload = mediaStore.upload('page', createFileUri('x'.repeat(MAX_PHOTO_BYTE_COUNT + 1)));

    await expect(upload).rejects.toMatchObject({ refusalCode: 'photoTooLarge' });
  });

  it.each(['getUrl', 'remove'] as const)(
    "refuses %s for another student's photo",
    async (method) => {
      const storageKey = await mediaStore.upload('page', createFileUri('photo'));
      auth.setUserId(randomUUID());

      await expect(mediaStore[method](storageKey)).rejects.toMatchObject({
        refusalCode: 'forbiddenStorageKey',
      });
    },
  );

  it('serves a published recording to a guest', async () => {
    auth.setUserId(null);

    expect(await downloadText(AUDIO_KEY)).toBe('recording');
  });

  it('has no URL for an unpublished recording', async () => {
    expect(await mediaStore.getUrl(getAudioKey('unpublished'))).toBeNull();
  });
}

describe('the fake', () => {
  const audioUrlsByKey = { [AUDIO_KEY]: createFileUri('recording') };
  defineContractTests(createFakeMediaStore({ auth, networkMonitor }, audioUrlsByKey));
});

describeWithS3('the functions and an S3 server', () => {
  const mediaStore = createPresignedMediaStore(functionsClient);

  beforeAll(async () => {
    functionsClient.setHandler(GET_PHOTO_UPLOAD_URL, createHandler(getPhotoUploadUrl));
    functionsClient.setHandler(GET_PHOTO_URL, createHandler(getPhotoUrl));
    functionsClient.setHandler(REMOVE_PHOTO, createHandler(removePhoto));
    functionsClient.setHandler(GET_AUDIO_URL, createHandler(getAudioUrl));
    await testObjectStore.putObject(AUDIO_KEY, Buffer.from('recording'), 'audio/mp4');
  });

  defineContractTests(mediaStore);

  it('deletes the photos of a deleted account', async () => {
    const storageKey = await mediaStore.upload('page', createFileUri('photo'));

    await callHandler(deleteAccount, services, { uid });

    expect(await testObjectStore.getObject(storageKey)).toBeNull();
  });
});
