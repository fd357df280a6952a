import { randomUUID } from 'expo-crypto';

import { DELETE_PHOTO_PAGE, TRANSCRIBE_PHOTO_PAGE } from '@/domain/corrections/correctionContracts';
import { isPagePending } from '@/domain/corrections/correctionDraft';
import { getRequestFailure } from '@/domain/corrections/requestFailure';
import { getPhotoKey } from '@/domain/media/mediaKeys';
import type { DraftPage } from '@/domain/records/correctionDraftSchemas';
import { convertPhoto } from '@/services/corrections/convertPhoto';
import {
  getPhotoFileUri,
  releasePickedPhoto,
  savePhotoFile,
} from '@/services/corrections/photoFiles';
import type { AppThunk } from '@/store/createAppStore';
import { selectRecord } from '@/store/records/recordSelectors';
import { enqueueRequest } from '@/store/sync/requestQueue';

import { deleteDevicePhoto, updateCorrectionDraft } from './correctionDrafts';

/** Copies the picked photo to durable storage, and only then appends its page. */
export function addPage(correctionId: string, pickedUri: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { ownerId }) => {
    const page: DraftPage = { id: randomUUID(), status: 'uploading', transcript: '' };
    await savePhotoFile(ownerId, page.id, await convertPhoto(pickedUri));
    dispatch(updateCorrectionDraft(correctionId, ({ pages }) => ({ pages: [...pages, page] })));
    releasePickedPhoto(pickedUri);
  };
}

export function updatePage(
  correctionId: string,
  pageId: string,
  changes: Partial<DraftPage>,
): AppThunk {
  return updateCorrectionDraft(correctionId, ({ pages }) => ({
    pages: pages.map((page) => (page.id === pageId ? { ...page, ...changes } : page)),
  }));
}

export function movePage(correctionId: string, fromIndex: number, toIndex: number): AppThunk {
  return updateCorrectionDraft(correctionId, (draft) => {
    const pages = [...draft.pages];
    const movedPages = pages.splice(fromIndex, 1);
    pages.splice(toIndex, 0, ...movedPages);
    return { pages };
  });
}

export function removePage(correctionId: string, pageId: string): AppThunk {
  return (dispatch, _getState, { mediaStore, ownerId }) => {
    dispatch(
      updateCorrectionDraft(correctionId, ({ pages }) => ({
        pages: pages.filter(({ id }) => id !== pageId),
      })),
    );
    void dispatch(deleteDevicePhoto(pageId));
    // The queued request deletes the transcript, and also the photo if this call fails.
    mediaStore.remove(getPhotoKey(ownerId, pageId)).catch(() => undefined);
    dispatch(enqueueRequest(DELETE_PHOTO_PAGE, pageId, { pageId }));
  };
}

/** Runs the step that follows `status`, and resolves to the fields of the page that it changes. */
function runPageStep(
  correctionId: string,
  { id: pageId, status }: DraftPage,
): AppThunk<Promise<Partial<DraftPage>>> {
  return async (_dispatch, _getState, { functionsClient, mediaStore, ownerId }) => {
    if (status === 'uploaded') {
      const input = { correctionId, pageId };
      const { transcript } = await functionsClient.callFunction(TRANSCRIBE_PHOTO_PAGE, input);
      return { status: 'transcribed', transcript };
    }
    const jpegUri = await getPhotoFileUri(ownerId, pageId);
    if (jpegUri === null) throw new Error(`The device has no photo for pageId ${pageId}`);
    await mediaStore.upload(pageId, jpegUri);
    return { status: 'uploaded' };
  };
}

/** Uploads and transcribes one page at a time. A failure is stored on its page. */
export function processPendingPages(correctionId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { recordRepository }) => {
    const findPendingPage = (): DraftPage | undefined =>
      selectRecord(getState(), 'correctionDrafts', correctionId)?.pages.find(isPagePending);

    for (let page = findPendingPage(); page; page = findPendingPage()) {
      const changes = await dispatch(runPageStep(correctionId, page)).catch(
        (error: unknown) => ({ status: 'failed', failure: getRequestFailure(error) }) as const,
      );
      // After sign-out, the next upload could go to another account.
      if (recordRepository.isClosed) return;
      dispatch(updatePage(correctionId, page.id, changes));
    }
  };
}
