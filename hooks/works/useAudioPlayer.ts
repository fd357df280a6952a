import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'react-redux';

import type { PlaybackState } from '@/domain/works/playback';
import type { Transcript } from '@/domain/works/transcript';
import type { WorkOutline } from '@/domain/works/workSchema';
import { useAppDispatch } from '@/hooks/useStore';
import type { AudioPlayer } from '@/services/audio/audioPlayer';
import { createRecordingPlayer } from '@/services/audio/createRecordingPlayer';
import { createSpeechPlayer } from '@/services/audio/createSpeechPlayer';
import type { AudioSource } from '@/services/audio/findAudioSource';
import type { RootState } from '@/store/createAppStore';
import {
  savePlaybackPosition,
  selectPlaybackRate,
  selectResumeProgress,
} from '@/store/works/playbackPositions';

const UNLOADED_STATE: PlaybackState = { status: 'paused', positionSeconds: 0, durationSeconds: 0 };

type Playback = {
  /** Undefined while there is no source. */
  player: AudioPlayer | undefined;
  state: PlaybackState;
  rate: number;
  changeRate: (rate: number) => void;
};

/** Owns the player of `source`: resumes at the stored position and stores the new one. */
export function useAudioPlayer(
  work: WorkOutline,
  transcript: Transcript,
  source: AudioSource | undefined,
): Playback {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const [player, setPlayer] = useState<AudioPlayer>();
  const [state, setState] = useState(UNLOADED_STATE);
  const [rate, setRate] = useState(() => selectPlaybackRate(store.getState()));

  const createPlayer = useEffectEvent((audioSource: AudioSource): AudioPlayer => {
    const options = {
      initialProgress: selectResumeProgress(store.getState(), work.id),
      initialRate: rate,
      onChange: setState,
    };
    if (audioSource.kind === 'speech') {
      return createSpeechPlayer({ transcript, voiceId: audioSource.voiceId }, options);
    }
    const metadata = { title: work.title, artist: work.author };
    return createRecordingPlayer({ uri: audioSource.uri, metadata }, options);
  });

  useEffect(() => {
    if (!source) return;
    const createdPlayer = createPlayer(source);
    // eslint-disable-next-line react-hooks/set-state-in-effect -- A player holds native resources, so a render must not create it.
    setPlayer(createdPlayer);
    return () => {
      createdPlayer.release();
      setPlayer(undefined);
      setState(UNLOADED_STATE);
    };
  }, [source]);

  useEffect(() => {
    dispatch(savePlaybackPosition(work.id, state, rate));
  }, [dispatch, work.id, state, rate]);

  function changeRate(nextRate: number): void {
    setRate(nextRate);
    player?.setRate(nextRate);
  }

  return { player, state, rate, changeRate };
}
