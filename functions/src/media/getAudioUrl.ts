import { FORBIDDEN_KEY_CODE, GET_AUDIO_URL } from '@/domain/media/mediaContracts';
import { isAudioKey } from '@/domain/media/mediaKeys';

import { definePublicCallable } from '../platform/defineCallable';
import { RefusalError } from '../platform/errors';

/** A player requests the URL again at each seek, also after a long pause. */
const URL_LIFETIME_SECONDS = 6 * 60 * 60;

export const getAudioUrl = definePublicCallable(GET_AUDIO_URL, async ({ input }, services) => {
  if (!isAudioKey(input.storageKey)) throw new RefusalError(FORBIDDEN_KEY_CODE);
  return { url: await services.objectStore.getDownloadUrl(input.storageKey, URL_LIFETIME_SECONDS) };
});
