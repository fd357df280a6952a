import type { VideoPlayer } from 'expo-video';

import type { PlaybackState } from '@/domain/works/playback';

/** Starts paused. */
export type AudioPlayer = {
  /** After the end, starts from the beginning. */
  play(): void;
  pause(): void;
  /** Clamps `positionSeconds` to the duration. */
  seekTo(positionSeconds: number): void;
  setRate(rate: number): void;
  /** Stops playback. The player must not be used afterwards. */
  release(): void;
  /** Set for a recording, which the web plays only while a `VideoView` has this player. */
  videoPlayer?: VideoPlayer;
};

export type AudioPlayerOptions = {
  /** From 0 to 1. */
  initialProgress: number;
  initialRate: number;
  onChange: (state: PlaybackState) => void;
};
