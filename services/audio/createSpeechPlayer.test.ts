import { parseTranscript } from '@/domain/works/transcript';
import { fakeExpoSpeech, getLastUtterance } from '@/test/fakeAudio';

import { createSpeechPlayer } from './createSpeechPlayer';

jest.mock('expo-speech', () => jest.requireActual('@/test/fakeAudio').fakeExpoSpeech);

const transcript = parseTranscript('Unu. Doi.\n\nTrei.');
const onChange = jest.fn();

function startPlayer(initialProgress = 0) {
  const options = { initialProgress, initialRate: 1, onChange };
  const player = createSpeechPlayer({ transcript, voiceId: 'ioana' }, options);
  player.play();
  return player;
}

function getStatus() {
  return onChange.mock.lastCall[0].status;
}

beforeEach(() => jest.clearAllMocks());

it('speaks the next sentence when one ends', () => {
  startPlayer();

  getLastUtterance().onDone();

  expect(getLastUtterance().text).toBe('Doi.');
});

it('starts at initialProgress', () => {
  startPlayer(2 / 3);

  expect(getLastUtterance().text).toBe('Trei.');
});

it('repeats the interrupted sentence after a pause, even if the engine reports its end', () => {
  const player = startPlayer();
  player.pause();
  getLastUtterance().onDone();

  player.play();

  expect(getLastUtterance().text).toBe('Unu.');
});

it('seeks to the nearest sentence', () => {
  startPlayer().seekTo(transcript.durationSeconds * 0.3);

  expect(getLastUtterance().text).toBe('Doi.');
});

it('stays paused after a seek', () => {
  const player = startPlayer();
  player.pause();

  player.seekTo(transcript.durationSeconds);

  expect(getStatus()).toBe('paused');
});

it('restarts the sentence at a new rate', () => {
  startPlayer().setRate(1.5);

  expect(getLastUtterance()).toMatchObject({ text: 'Unu.', rate: 1.5 });
});

it('starts from the beginning after the end', () => {
  const player = startPlayer(2 / 3);
  getLastUtterance().onDone();

  player.play();

  expect(getLastUtterance().text).toBe('Unu.');
});

it('fails when the engine reports an error', () => {
  startPlayer();

  getLastUtterance().onError(new Error('synthesis-failed'));

  expect(getStatus()).toBe('failed');
});

it('ignores the error of an utterance that a seek interrupted', () => {
  const player = startPlayer();
  const interruptedUtterance = getLastUtterance();
  player.seekTo(1);

  interruptedUtterance.onError(new Error('interrupted'));

  expect(getStatus()).toBe('playing');
});

it('stops the engine on release', () => {
  startPlayer().release();

  expect(fakeExpoSpeech.stop).toHaveBeenCalledTimes(1);
});
