import { createVideoPlayer, type VideoMetadata } from 'expo-video';

import { clampValue } from '@/domain/numbers/clampValue';
import type { PlaybackState } from '@/domain/works/playback';

import type { AudioPlayer, AudioPlayerOptions } from './audioPlayer';

const TIME_UPDATE_INTERVAL_SECONDS = 0.5;

/** Plays the file or stream at `uri`, also in the background. The lock screen shows `metadata`. */
export function createRecordingPlayer(
  source: { uri: string; metadata: VideoMetadata },
  { initialProgress, initialRate, onChange }: AudioPlayerOptions,
): AudioPlayer {
  const videoPlayer = createVideoPlayer(source);
  videoPlayer.staysActiveInBackground = true;
  videoPlayer.showNowPlayingNotification = true;
  videoPlayer.audioMixingMode = 'doNotMix';
  videoPlayer.keepScreenOnWhilePlaying = false;
  videoPlayer.preservesPitch = true;
  videoPlayer.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SECONDS;

  let loadStatus = videoPlayer.status;
  let playStatus: 'paused' | 'playing' | 'ended' = 'paused';
  let rate = initialRate;
  let positionSeconds = 0;
  let durationSeconds = 0;

  function getStatus(): PlaybackState['status'] {
    if (loadStatus === 'error') return 'failed';
    return playStatus === 'playing' && loadStatus === 'loading' ? 'buffering' : playStatus;
  }

  function emitState(): void {
    onChange({ status: getStatus(), positionSeconds, durationSeconds });
  }

  function setPlayStatus(status: typeof playStatus): void {
    playStatus = status;
    emitState();
  }

  function seekTo(targetSeconds: number): void {
    positionSeconds = clampValue(targetSeconds, 0, durationSeconds);
    videoPlayer.currentTime = positionSeconds;
    setPlayStatus(playStatus === 'ended' ? 'paused' : playStatus);
  }

  /** Seeks to `initialProgress` the first time that the duration is known. */
  function restorePosition(): void {
    if (durationSeconds === 0 && videoPlayer.duration > 0) {
      durationSeconds = videoPlayer.duration;
      seekTo(initialProgress * durationSeconds);
    }
  }

  const subscriptions = [
    videoPlayer.addListener('sourceLoad', restorePosition),
    videoPlayer.addListener('statusChange', ({ status }) => {
      loadStatus = status;
      restorePosition();
      emitState();
    }),
    videoPlayer.addListener('timeUpdate', ({ currentTime }) => {
      if (loadStatus !== 'readyToPlay' || currentTime === positionSeconds) return;
      positionSeconds = Math.min(currentTime, durationSeconds);
      emitState();
    }),
    // The lock screen's controls and an incoming call also start and stop playback.
    videoPlayer.addListener('playingChange', ({ isPlaying }) => {
      if (isPlaying) setPlayStatus('playing');
      else if (getStatus() === 'playing') setPlayStatus('paused');
    }),
    videoPlayer.addListener('playToEnd', () => {
      setPlayStatus('ended');
      // Android would otherwise continue playing after the next seek.
      videoPlayer.pause();
    }),
  ];

  return {
    videoPlayer,
    seekTo,
    play() {
      if (playStatus === 'ended') seekTo(0);
      videoPlayer.playbackRate = rate;
      videoPlayer.play();
      setPlayStatus('playing');
    },
    pause() {
      videoPlayer.pause();
      setPlayStatus('paused');
    },
    setRate(nextRate) {
      rate = nextRate;
      // On iOS, setting the rate starts a paused player.
      if (playStatus === 'playing') videoPlayer.playbackRate = rate;
    },
    release() {
      subscriptions.forEach((subscription) => subscription.remove());
      // On the web, `release` does not clear the interval.
      videoPlayer.timeUpdateEventInterval = 0;
      videoPlayer.pause();
      videoPlayer.release();
    },
  };
}
