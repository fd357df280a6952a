import { getAvailableVoicesAsync, type Voice } from 'expo-speech';

/** A browser with no voices never answers. */
const VOICE_LIST_TIMEOUT_MS = 5000;

function listVoices(): Promise<Voice[]> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(() => resolve([]), VOICE_LIST_TIMEOUT_MS);
    getAvailableVoicesAsync()
      .then(resolve, reject)
      .finally(() => clearTimeout(timeoutId));
  });
}

export async function findRomanianVoiceId(): Promise<string | undefined> {
  const voices = (await listVoices()).filter(({ language }) => /^ro([-_]|$)/i.test(language));
  // Google's engine gives this suffix to the voices that need a connection.
  const offlineVoice = voices.find(({ identifier }) => !identifier.endsWith('-network'));
  return (offlineVoice ?? voices[0])?.identifier;
}
