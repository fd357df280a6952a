import { screen, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';

import { BackendError } from '@/domain/backend/BackendError';
import { CORRECT_ANSWER, TRANSCRIBE_PHOTO_PAGE } from '@/domain/corrections/correctionContracts';
import { getPhotoPrefix } from '@/domain/media/mediaKeys';
import { convertPhoto } from '@/services/corrections/convertPhoto';
import { deletePhotoFiles } from '@/services/corrections/photoFiles';
import { eraseAccountData } from '@/store/account/eraseAccountData';
import { saveRecord } from '@/store/records/recordThunks';
import {
  fillField,
  listCallInputs,
  mockCorrectionServer,
  renderStudentApp,
  storeCorrection,
  TUTOR_REPLY,
} from '@/test/correctionActions';
import { buildCorrection, SUBMISSION } from '@/test/correctionFixtures';
import type { TestServices } from '@/test/createTestServices';
import { pressButton, pressControl, restartApp } from '@/test/renderApp';
import { TEST_ACCOUNT } from '@/test/signInActions';

jest.mock('expo-image-picker');
jest.mock('@/services/corrections/convertPhoto', () => ({ convertPhoto: jest.fn() }));

const PATH = `corrections/${SUBMISSION.id}`;
const EMPTY_DRAFT = { ...SUBMISSION, typedText: '', pages: [], isSubmitting: false };
const GRANTED = { granted: true } as ImagePicker.PermissionResponse;
const DENIED = { granted: false } as ImagePicker.PermissionResponse;
const picker = jest.mocked(ImagePicker);

let services: TestServices;

beforeEach(async () => {
  await deletePhotoFiles(TEST_ACCOUNT.uid);
  picker.requestCameraPermissionsAsync.mockResolvedValue(GRANTED);
  picker.requestMediaLibraryPermissionsAsync.mockResolvedValue(GRANTED);
  jest.mocked(convertPhoto).mockImplementation(async (uri) => {
    const file = new File(Paths.cache, 'converted.jpg');
    file.write(uri);
    return file.uri;
  });
  services = await renderStudentApp({
    services: mockCorrectionServer(),
    path: PATH,
    seedStore: (dispatch) => dispatch(saveRecord('correctionDrafts', EMPTY_DRAFT)),
  });
});

function buildPickerResult(photoCount: number): ImagePicker.ImagePickerResult {
  const asset = { uri: 'content://gallery/photo', width: 3000, height: 4000 };
  return { canceled: false, assets: Array.from({ length: photoCount }, () => asset) };
}

async function pressWhenEnabled(name: string) {
  await screen.findByRole('button', { name, disabled: false });
  await pressButton(name);
}

function addPhotos(photoCount: number, buttonName = 'Galerie') {
  picker.launchImageLibraryAsync.mockResolvedValue(buildPickerResult(photoCount));
  return pressWhenEnabled(buttonName);
}

async function addTranscribedPhotos(photoCount: number) {
  await addPhotos(photoCount);
  await screen.findByDisplayValue(`Textul ${photoCount}`);
}

async function submitAnswer() {
  await pressWhenEnabled('Corectează');
  await screen.findByText('1 / 3');
  return listCallInputs(services, CORRECT_ANSWER)[0];
}

function countPhotoFiles() {
  const directory = new Directory(Paths.document, getPhotoPrefix(TEST_ACCOUNT.uid));
  return directory.exists ? directory.list().length : 0;
}

it('leads from two photos through transcripts and points to a tutor reply', async () => {
  await addTranscribedPhotos(2);
  await submitAnswer();

  await fillField('Scrie o întrebare', 'De ce?');
  await pressButton('Trimite întrebarea');

  expect(await screen.findByText(TUTOR_REPLY)).toBeOnTheScreen();
});

it('grades the transcript as the student fixed it', async () => {
  await addTranscribedPhotos(2);

  await fillField('Transcrierea paginii 1', 'Text reparat');

  expect(await submitAnswer()).toMatchObject({ answerText: 'Text reparat\n\nTextul 2' });
});

it('grades pages in the order that the student chose', async () => {
  await addTranscribedPhotos(2);

  await pressButton('Opțiuni pentru pagina 2');
  await pressControl('menuitem', 'Mută mai sus');

  expect(await submitAnswer()).toMatchObject({ answerText: 'Textul 2\n\nTextul 1' });
});

it('deletes a removed page from the device and the media store', async () => {
  await addTranscribedPhotos(2);

  await pressButton('Opțiuni pentru pagina 1');
  await pressControl('menuitem', 'Șterge pagina');
  await pressButton('Șterge');

  expect([countPhotoFiles(), services.mediaStore.urlsByKey.size]).toEqual([1, 1]);
});

it('retries a failed upload after a restart', async () => {
  services.mediaStore.uploadError = new BackendError('failed');
  await addPhotos(1);
  await screen.findByText('Pagina nu a fost citită');
  services.mediaStore.uploadError = undefined;
  await restartApp(services, 'corrections');

  await pressButton(/1 pagină/);
  await screen.findByRole('button', { name: 'Galerie', disabled: false });
  await pressButton('Încearcă din nou');

  expect(await screen.findByDisplayValue('Textul 1')).toBeOnTheScreen();
});

it('resumes a transcription that a restart interrupted', async () => {
  services.functionsClient.setHandler(TRANSCRIBE_PHOTO_PAGE, () => new Promise(() => {}));
  await addPhotos(1);
  await screen.findByText('Se transcrie…');
  services.functionsClient.setHandler(TRANSCRIBE_PHOTO_PAGE, () => ({ transcript: 'Reluat' }));

  await restartApp(services, PATH);

  expect(await screen.findByDisplayValue('Reluat')).toBeOnTheScreen();
});

it('blocks grading while a transcription has failed', async () => {
  await addTranscribedPhotos(1);
  services.functionsClient.setHandler(TRANSCRIBE_PHOTO_PAGE, () => {
    throw new BackendError('failed');
  });

  await addPhotos(1);

  await screen.findByText('Reia sau șterge paginile care nu au fost citite.');
  expect(screen.getByRole('button', { name: 'Corectează' })).toBeDisabled();
});

it('recovers a photo that was taken while the system ended the app', async () => {
  await screen.findByText('0 din 8 pagini');
  picker.getPendingResultAsync.mockResolvedValueOnce(buildPickerResult(1));

  await restartApp(services, PATH);

  expect(await screen.findByDisplayValue('Textul 1')).toBeOnTheScreen();
});

it('adds the first 8 of 9 photos and says so', async () => {
  await addPhotos(9);

  expect(await screen.findByText('Prea multe pagini')).toBeOnTheScreen();
  expect(countPhotoFiles()).toBe(8);
});

it('adds the other photos when one cannot be read', async () => {
  jest.mocked(convertPhoto).mockRejectedValueOnce(new Error('Unsupported format'));

  await addPhotos(2);

  expect(await screen.findByText('O fotografie nu a fost adăugată')).toBeOnTheScreen();
  expect(countPhotoFiles()).toBe(1);
});

it('names the limit for an answer above 20,000 characters', async () => {
  await addTranscribedPhotos(1);

  await fillField('Transcrierea paginii 1', 'a'.repeat(20_001));

  expect(screen.getByText(/cel mult 20\.000 de caractere/)).toBeOnTheScreen();
});

it.each([
  ['Cameră', 'Nu avem acces la cameră'],
  ['Galerie', 'Nu avem acces la galerie'],
])('explains a denied permission of the source %s', async (sourceLabel, expectedTitle) => {
  picker.requestCameraPermissionsAsync.mockResolvedValue(DENIED);
  picker.requestMediaLibraryPermissionsAsync.mockResolvedValue(DENIED);

  await pressWhenEnabled(sourceLabel);

  expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

it('offers the gallery when the camera is denied', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue(DENIED);
  await pressWhenEnabled('Cameră');

  await addPhotos(1, 'Alege din galerie');

  expect(await screen.findByDisplayValue('Textul 1')).toBeOnTheScreen();
});

it('links to the settings when the gallery is denied', async () => {
  picker.requestMediaLibraryPermissionsAsync.mockResolvedValue(DENIED);
  await addPhotos(1);

  await pressButton('Deschide setările');

  expect(Linking.openSettings).toHaveBeenCalled();
});

it("deletes the device's photos once the server holds the answer", async () => {
  await addTranscribedPhotos(1);

  await submitAnswer();

  await waitFor(() => expect(countPhotoFiles()).toBe(0));
});

it('keeps a page that the stored correction lacks as a new draft', async () => {
  await addTranscribedPhotos(1);
  storeCorrection(services, buildCorrection());
  await restartApp(services, 'corrections');
  await screen.findByText('Celula');

  await pressButton(/1 pagină/);

  expect(await screen.findByDisplayValue('Textul 1')).toBeOnTheScreen();
  expect(countPhotoFiles()).toBe(1);
});

it("erases the device's photos with the account", async () => {
  await addTranscribedPhotos(1);

  await eraseAccountData(services, TEST_ACCOUNT.uid);

  expect(countPhotoFiles()).toBe(0);
});
