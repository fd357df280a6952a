import type { SpeechOptions } from 'expo-speech';
import { EventEmitter } from 'node:events';

/** The part of expo-video's `VideoPlayer` that the app uses. A test emits its events. */
class FakeVideoPlayer {
  private readonly emitter = new EventEmitter();
  status = 'loading';
  duration = 0;
  currentTime = 0;
  playbackRate = 1;
  playing = false;
  isReleased = false;

  addListener(eventName: string, listener: (payload: unknown) => void) {
    this.emitter.on(eventName, listener);
    return { remove: () => this.emitter.off(eventName, listener) };
  }

  emit(eventName: string, payload?: unknown) {
    this.emitter.emit(eventName, payload);
  }

  setStatus(status: string) {
    this.status = status;
    this.emit('statusChange', { status });
  }

  finishLoading(durationSeconds: number) {
    this.duration = durationSeconds;
    this.setStatus('readyToPlay');
  }

  play() {
    this.playing = true;
    this.emit('playingChange', { isPlaying: true });
  }

  pause() {
    this.playing = false;
    this.emit('playingChange', { isPlaying: false });
  }

  release() {
    this.isReleased = true;
  }
}

export const fakeExpoVideo = { createVideoPlayer: jest.fn(() => new FakeVideoPlayer()) };

export const fakeExpoSpeech = {
  speak: jest.fn(),
  stop: jest.fn(),
  getAvailableVoicesAsync: jest.fn(async () => [{ identifier: 'ioana', language: 'ro-RO' }]),
};

export function getLastVideoPlayer(): FakeVideoPlayer {
  return fakeExpoVideo.createVideoPlayer.mock.results.at(-1)?.value;
}

export function getLastUtterance(): SpeechOptions & { text: string } {
  const [text, options] = fakeExpoSpeech.speak.mock.lastCall;
  return { text, ...options };
}
