export const DEFAULT_PLAYBACK_RATE = 1;

const PLAYBACK_RATES = [DEFAULT_PLAYBACK_RATE, 1.25, 1.5, 0.75];

export type PlaybackState = {
  status: 'paused' | 'buffering' | 'playing' | 'ended' | 'failed';
  positionSeconds: number;
  /** 0 until a recording has loaded. */
  durationSeconds: number;
};

export function getNextPlaybackRate(rate: number): number {
  return PLAYBACK_RATES[PLAYBACK_RATES.indexOf(rate) + 1] ?? DEFAULT_PLAYBACK_RATE;
}

/** Formats as `m:ss`. */
export function formatPlaybackTime(totalSeconds: number): string {
  const seconds = Math.floor(totalSeconds % 60);
  return `${Math.floor(totalSeconds / 60)}:${String(seconds).padStart(2, '0')}`;
}
