import { getLastVideoPlayer } from '@/test/fakeAudio';

import { createRecordingPlayer } from './createRecordingPlayer';

jest.mock('expo-video', () => jest.requireActual('@/test/fakeAudio').fakeExpoVideo);

const DURATION_SECONDS = 300;

function loadPlayer(initialProgress = 0) {
  const onChange = jest.fn();
  const source = { uri: 'file:///work.m4a', metadata: {} };
  const player = createRecordingPlayer(source, { initialProgress, initialRate: 1, onChange });
  const videoPlayer = getLastVideoPlayer();
  videoPlayer.finishLoading(DURATION_SECONDS);
  return { player, videoPlayer, getStatus: () => onChange.mock.lastCall[0].status };
}

it('enables background playback with lock screen controls', () => {
  expect(loadPlayer().videoPlayer).toMatchObject({
    staysActiveInBackground: true,
    showNowPlayingNotification: true,
  });
});

it('does not return to initialProgress after buffering', () => {
  const { player, videoPlayer } = loadPlayer(0.5);
  player.seekTo(200);

  videoPlayer.setStatus('loading');
  videoPlayer.setStatus('readyToPlay');

  expect(videoPlayer.currentTime).toBe(200);
});

it.each([
  [-15, 0],
  [315, DURATION_SECONDS],
])('clamps a seek to %d seconds to %d', (targetSeconds, expectedSeconds) => {
  const { player, videoPlayer } = loadPlayer(0.5);

  player.seekTo(targetSeconds);

  expect(videoPlayer.currentTime).toBe(expectedSeconds);
});

it('leaves the native rate unchanged while paused', () => {
  const { player, videoPlayer } = loadPlayer();

  player.setRate(1.5);

  expect(videoPlayer.playbackRate).toBe(1);
});

it('follows a pause from the lock screen', () => {
  const { player, videoPlayer, getStatus } = loadPlayer();
  player.play();

  videoPlayer.pause();

  expect(getStatus()).toBe('paused');
});

it('reports a stall as buffering', () => {
  const { player, videoPlayer, getStatus } = loadPlayer();
  player.play();

  videoPlayer.setStatus('loading');
  videoPlayer.emit('playingChange', { isPlaying: false });

  expect(getStatus()).toBe('buffering');
});

it('starts from the beginning after the end', () => {
  const { player, videoPlayer } = loadPlayer(0.99);
  videoPlayer.emit('playToEnd');

  player.play();

  expect(videoPlayer).toMatchObject({ currentTime: 0, playing: true });
});
