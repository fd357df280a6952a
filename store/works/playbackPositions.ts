import { DEFAULT_PLAYBACK_RATE, type PlaybackState } from '@/domain/works/playback';
import type { AppThunk, RootState } from '@/store/createAppStore';
import { selectRecord, selectRecords } from '@/store/records/recordSelectors';
import { saveRecord } from '@/store/records/recordThunks';

const SAVE_INTERVAL_SECONDS = 3;

/** Returns the fraction at which the work's commentary resumes: 0 once it was heard to the end. */
export function selectResumeProgress(state: RootState, workId: string): number {
  const progress = selectRecord(state, 'playbackPositions', workId)?.progress ?? 0;
  return progress === 1 ? 0 : progress;
}

/** Returns the rate of the commentary that was played last. */
export function selectPlaybackRate(state: RootState): number {
  const [latestPosition] = [...selectRecords(state, 'playbackPositions')].sort(
    (first, second) => second.updatedAt - first.updatedAt,
  );
  return latestPosition?.rate ?? DEFAULT_PLAYBACK_RATE;
}

/** During playback, writes only after the position has moved by `SAVE_INTERVAL_SECONDS`. */
export function savePlaybackPosition(
  workId: string,
  { status, positionSeconds, durationSeconds }: PlaybackState,
  rate: number,
): AppThunk {
  return (dispatch, getState) => {
    if (durationSeconds === 0) return;
    const progress = status === 'ended' ? 1 : positionSeconds / durationSeconds;
    const saved = selectRecord(getState(), 'playbackPositions', workId);
    const movedSeconds = Math.abs(progress - (saved?.progress ?? 0)) * durationSeconds;
    const toleranceSeconds = status === 'playing' ? SAVE_INTERVAL_SECONDS : 0;

    if (movedSeconds > toleranceSeconds || rate !== selectPlaybackRate(getState())) {
      dispatch(saveRecord('playbackPositions', { id: workId, progress, rate }));
    }
  };
}
