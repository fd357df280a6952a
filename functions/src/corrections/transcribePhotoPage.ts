import { TRANSCRIBE_PHOTO_PAGE } from '@/domain/corrections/correctionContracts';
import { getPhotoKey, MAX_PHOTO_BYTE_COUNT, PHOTO_TOO_LARGE_CODE } from '@/domain/media/mediaKeys';
import { getRecordPath } from '@/domain/sync/syncProtocol';

import { assertNotDeleted } from '../account/deletedUsers';
import { buildTranscriptionRequest } from '../languageModel/prompts/transcriptionPrompt';
import { defineCallable } from '../platform/defineCallable';
import { RefusalError } from '../platform/errors';
import { assertPremium } from '../subscription/assertPremium';

export const transcribePhotoPage = defineCallable(
  TRANSCRIBE_PHOTO_PAGE,
  async ({ uid, input: { correctionId, pageId } }, services) => {
    const { firestore, objectStore, languageModel } = services;
    await assertPremium(uid, services);
    const pageReference = firestore.doc(getRecordPath(uid, 'photoPages', pageId));
    const storedPage = await pageReference.get();
    if (storedPage.exists) return { transcript: storedPage.get('transcript') };

    const storageKey = getPhotoKey(uid, pageId);
    const jpegBytes = await objectStore.getObject(storageKey);
    if (!jpegBytes) throw new RefusalError('photoNotFound');
    if (jpegBytes.byteLength > MAX_PHOTO_BYTE_COUNT) throw new RefusalError(PHOTO_TOO_LARGE_CODE);

    const { transcript } = await languageModel.generateReply(buildTranscriptionRequest(jpegBytes));
    await assertNotDeleted(firestore, uid);
    await pageReference.set({ correctionId, storageKey, transcript, status: 'transcribed' });
    return { transcript };
  },
);
