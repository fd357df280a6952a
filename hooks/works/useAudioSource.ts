import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { getFailureReason } from '@/domain/backend/BackendError';
import { useServices } from '@/hooks/useServices';
import {
  type AudioSource,
  findAudioSource,
  findSpeechSource,
} from '@/services/audio/findAudioSource';

type AudioSourceState =
  | { status: 'loading' | 'offline' | 'failed' | 'noVoice' }
  | { status: 'ready'; source: AudioSource };

type AudioSourceLookup = AudioSourceState & {
  reload: () => void;
  /** Skips the recording, for a student who cannot reach it. */
  switchToSpeech: () => void;
};

export function useAudioSource(workId: string): AudioSourceLookup {
  const { mediaStore } = useServices();
  const [request, setRequest] = useState({ isSpeechOnly: false, retryCount: 0 });
  const { data, error, isPending } = useQuery({
    queryKey: ['audioSource', workId, request],
    queryFn: () =>
      request.isSpeechOnly ? findSpeechSource() : findAudioSource(workId, mediaStore),
    // A refetch would interrupt playback, and a cached stream URL would expire.
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
  });

  function getState(): AudioSourceState {
    if (isPending) return { status: 'loading' };
    if (error) return { status: getFailureReason(error) === 'offline' ? 'offline' : 'failed' };
    return data ? { status: 'ready', source: data } : { status: 'noVoice' };
  }

  return {
    ...getState(),
    reload: () => setRequest({ isSpeechOnly: false, retryCount: request.retryCount + 1 }),
    switchToSpeech: () => setRequest({ isSpeechOnly: true, retryCount: request.retryCount + 1 }),
  };
}
