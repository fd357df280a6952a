import * as Speech from 'expo-speech';

import type { PlaybackState } from '@/domain/works/playback';
import { findSentenceIndex, type Transcript } from '@/domain/works/transcript';

import type { AudioPlayer, AudioPlayerOptions } from './audioPlayer';

/**
 * Reads `transcript` one sentence at a time, because a speech engine cannot seek or change its
 * rate within an utterance, and Android's cannot pause.
 */
export function createSpeechPlayer(
  { transcript, voiceId }: { transcript: Transcript; voiceId: string },
  { initialProgress, initialRate, onChange }: AudioPlayerOptions,
): AudioPlayer {
  const { durationSeconds } = transcript;
  const sentences = transcript.paragraphs.flat();
  let sentenceIndex = findSentenceIndex(sentences, initialProgress * durationSeconds);
  let rate = initialRate;
  let status: PlaybackState['status'] = 'paused';
  // A stopped utterance can still report its end or an error. A changed count identifies it.
  let stopCount = 0;

  function setStatus(nextStatus: PlaybackState['status']): void {
    status = nextStatus;
    const positionSeconds = sentences[sentenceIndex]?.startSeconds ?? durationSeconds;
    onChange({ status, positionSeconds, durationSeconds });
  }

  function stopUtterance(): void {
    stopCount += 1;
    if (status === 'playing') void Speech.stop();
  }

  function speakSentence(index: number): void {
    sentenceIndex = index;
    const sentence = sentences[index];
    setStatus(sentence ? 'playing' : 'ended');
    if (!sentence) return;

    const initialStopCount = stopCount;
    Speech.speak(sentence.text, {
      // Android reads the whole value as a language code, so `ro-RO` would not match.
      language: 'ro',
      voice: voiceId,
      rate,
      // The iOS silent switch mutes the app's default audio session.
      useApplicationAudioSession: false,
      onDone: () => {
        if (stopCount === initialStopCount) speakSentence(index + 1);
      },
      onStopped: () => {
        if (stopCount === initialStopCount) setStatus('paused');
      },
      onError: () => {
        if (stopCount === initialStopCount) setStatus('failed');
      },
    });
  }

  function moveToSentence(index: number): void {
    stopUtterance();
    sentenceIndex = index;
    if (status === 'playing') speakSentence(index);
    else setStatus('paused');
  }

  setStatus('paused');
  return {
    play() {
      stopUtterance();
      speakSentence(status === 'ended' ? 0 : sentenceIndex);
    },
    pause() {
      stopUtterance();
      setStatus('paused');
    },
    seekTo: (positionSeconds) => moveToSentence(findSentenceIndex(sentences, positionSeconds)),
    setRate(nextRate) {
      rate = nextRate;
      if (status === 'playing') moveToSentence(sentenceIndex);
    },
    release: stopUtterance,
  };
}
