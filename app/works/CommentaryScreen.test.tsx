import { act, fireEvent, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';

import { getAudioKey } from '@/domain/media/mediaKeys';
import { parseTranscript } from '@/domain/works/transcript';
import { getDownloadUri, removeDownload } from '@/services/audio/recordingDownloads';
import { loadWorkContent } from '@/services/works/workIndex';
import { createTestServices } from '@/test/createTestServices';
import {
  fakeExpoSpeech,
  fakeExpoVideo,
  getLastUtterance,
  getLastVideoPlayer,
} from '@/test/fakeAudio';
import { pressButton, renderApp, restartApp } from '@/test/renderApp';

jest.mock('expo-speech', () => jest.requireActual('@/test/fakeAudio').fakeExpoSpeech);
jest.mock('expo-video', () => jest.requireActual('@/test/fakeAudio').fakeExpoVideo);

const WORK_ID = 'work-plumb';
const PATH = `works/${WORK_ID}/audio`;
const RECORDING_URL = 'http://127.0.0.1/work-plumb.m4a';

let sentences;

beforeAll(async () => {
  sentences = parseTranscript((await loadWorkContent(WORK_ID)).commentaryScript).paragraphs.flat();
});

beforeEach(() => removeDownload(WORK_ID));

function openCommentary({ isPublished = true, isOnline = true } = {}) {
  const services = createTestServices();
  if (isPublished) services.mediaStore.urlsByKey.set(getAudioKey(WORK_ID), RECORDING_URL);
  services.networkMonitor.setIsOnline(isOnline);
  return renderApp({ services, path: PATH, subjects: [{ id: 'romanian', syllabusVariants: [] }] });
}

async function finishLoading() {
  await screen.findByRole('button', { name: 'Redă' });
  await act(async () => getLastVideoPlayer().finishLoading(300));
}

async function playRecordingUntil(currentTime) {
  const services = await openCommentary();
  await finishLoading();
  await pressButton('Redă');
  await act(async () => getLastVideoPlayer().emit('timeUpdate', { currentTime }));
  return services;
}

async function openDownloadOffline() {
  const services = await openCommentary();
  await pressButton('Descarcă înregistrarea');
  await screen.findByText('Descărcat');
  await act(async () => services.networkMonitor.setIsOnline(false));
  await restartApp(services, PATH);
  await finishLoading();
}

describe('a published recording', () => {
  it('streams from the URL of the media store', async () => {
    await playRecordingUntil(1);

    expect(fakeExpoVideo.createVideoPlayer.mock.lastCall[0].uri).toBe(RECORDING_URL);
  });

  it('skips forward by 15 seconds', async () => {
    await playRecordingUntil(60);

    await pressButton('Derulează înainte 15 secunde');

    expect(screen.getByText('1:15')).toBeOnTheScreen();
  });

  it('seeks to where the slider is released', async () => {
    await playRecordingUntil(1);

    await act(async () =>
      fireEvent(screen.getByLabelText('Poziția în comentariu'), 'slidingComplete', 200),
    );

    expect(getLastVideoPlayer().currentTime).toBe(200);
  });

  it('resumes after the app is ended during playback', async () => {
    const services = await playRecordingUntil(75);

    await restartApp(services, PATH);
    await finishLoading();

    expect(getLastVideoPlayer().currentTime).toBe(75);
  });

  it('keeps the chosen rate after a restart', async () => {
    const services = await playRecordingUntil(1);
    await pressButton('Viteza: 1×');

    await restartApp(services, PATH);
    await pressButton('Redă');

    expect(getLastVideoPlayer().playbackRate).toBe(1.25);
  });

  it('resumes at the same position when a failed stream is retried', async () => {
    await playRecordingUntil(75);
    await act(async () => getLastVideoPlayer().setStatus('error'));

    await pressButton('Încearcă din nou');
    await finishLoading();

    expect(screen.getByText('1:15')).toBeOnTheScreen();
  });

  it('releases the player when the screen closes', async () => {
    await playRecordingUntil(1);

    await pressButton('Înapoi');

    expect(getLastVideoPlayer().isReleased).toBe(true);
  });
});

describe('a download', () => {
  it('plays offline from its file', async () => {
    await openDownloadOffline();

    expect(fakeExpoVideo.createVideoPlayer.mock.lastCall[0].uri).toMatch(/^file:.*\.m4a$/);
  });

  it('is unavailable offline after its removal', async () => {
    await openDownloadOffline();

    await pressButton('Șterge descărcarea');

    expect(await screen.findByText('Disponibil online')).toBeOnTheScreen();
  });

  it('leaves no file when it fails halfway', async () => {
    jest.spyOn(File, 'downloadFileAsync').mockImplementationOnce(async (_url, file) => {
      file.write('first half');
      throw new Error('Connection reset');
    });
    await openCommentary();

    await pressButton('Descarcă înregistrarea');
    await screen.findByText(/Descărcarea nu a reușit/);

    expect(await getDownloadUri(WORK_ID)).toBeNull();
    expect(Paths.cache.list()).toEqual([]);
  });
});

describe('offline without a download', () => {
  it('shows the player when a retry finds a connection', async () => {
    const { networkMonitor } = await openCommentary({ isOnline: false });
    await screen.findByText('Disponibil online');

    await act(async () => networkMonitor.setIsOnline(true));
    await pressButton('Încearcă din nou');

    expect(await screen.findByRole('button', { name: 'Redă' })).toBeOnTheScreen();
  });

  it("reads with the device's voice on request", async () => {
    await openCommentary({ isOnline: false });

    await pressButton('Folosește vocea telefonului');

    expect(await screen.findByText('Citit de vocea telefonului')).toBeOnTheScreen();
  });
});

describe('no published recording', () => {
  it('reads the script with the Romanian voice', async () => {
    await openCommentary({ isPublished: false });

    await pressButton('Redă');

    expect(getLastUtterance()).toMatchObject({ text: sentences[0].text, voice: 'ioana' });
  });

  it('shows the transcript when the device has no Romanian voice', async () => {
    fakeExpoSpeech.getAvailableVoicesAsync.mockResolvedValueOnce([
      { identifier: 'samantha', language: 'en-US' },
    ]);

    await openCommentary({ isPublished: false });

    expect(await screen.findByText('Lipsește vocea în limba română')).toBeOnTheScreen();
    expect(screen.getByText(sentences[0].text)).toBeOnTheScreen();
  });
});
