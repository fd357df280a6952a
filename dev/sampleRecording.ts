import { Asset } from 'expo-asset';

import { getAudioKey } from '@/domain/media/mediaKeys';

/** One work has a recording, so that both players can be tried. */
export const SAMPLE_AUDIO_URLS_BY_KEY = {
  [getAudioKey('work-plumb')]: Asset.fromModule(require('./sampleRecording.m4a')).uri,
};
