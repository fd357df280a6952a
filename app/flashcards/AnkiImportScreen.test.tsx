import '@/test/mockFlashListLayout';

import { act, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';

import { IMPORT_LIMITS } from '@/domain/anki/importLimits';
import { updateProfile } from '@/store/profile/profile';
import { buildAnkiPackage, buildSampleNotes } from '@/test/buildAnkiPackage';
import { SUBJECTS } from '@/test/flashcardFixtures';
import { pressAfterGuard } from '@/test/pressAfterGuard';
import { renderApp } from '@/test/renderApp';

const mockFile = { arrayBuffer: jest.fn(), delete: jest.fn() };

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => mockFile) }));
// JSZip schedules its work with setImmediate.
jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });

beforeEach(() => mockFile.arrayBuffer.mockReset());

function renderImport() {
  const seedStore = (dispatch) => dispatch(updateProfile({ language: 'en' }));
  return renderApp({ subjects: SUBJECTS, seedStore, path: 'anki-import' });
}

async function pickFile(bytes, size = 1_000) {
  mockFile.arrayBuffer.mockImplementation(async () => Uint8Array.from(await bytes).buffer);
  getDocumentAsync.mockResolvedValue({ assets: [{ name: 'a.apkg', uri: 'file:///a.apkg', size }] });
  await pressAfterGuard('Choose the file');
}

it('shows the cards of a valid file as a new pack', async () => {
  await renderImport();
  await pickFile(await buildAnkiPackage());

  await pressAfterGuard('Import 1 card');

  expect(await screen.findByRole('button', { name: /Anul Micii Uniri/ })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Date istorice' })).toBeOnTheScreen();
});

it('shows the error for a corrupt file and stores nothing', async () => {
  const { keyValueStore } = await renderImport();

  await pickFile(Buffer.from('<!doctype html>'));

  expect(await screen.findByText('Could not read this deck.')).toBeOnTheScreen();
  expect(keyValueStore.findKeys('records/pack')).toEqual([]);
});

it('says why a valid deck has no usable notes', async () => {
  await renderImport();

  await pickFile(await buildAnkiPackage({ notes: [['<img src="a.png">', 'b']] }));

  expect(await screen.findByText('This deck has no usable notes')).toBeOnTheScreen();
  expect(screen.getByText('No text on one side: 1')).toBeOnTheScreen();
});

it('refuses an oversized file without reading it', async () => {
  await renderImport();

  await pickFile([], IMPORT_LIMITS.fileBytes + 1);

  expect(await screen.findByText(/The limit is 100 MB/)).toBeOnTheScreen();
  expect(mockFile.arrayBuffer).not.toHaveBeenCalled();
});

it('ignores the result of a cancelled read', async () => {
  let resolveRead;
  await renderImport();
  await pickFile(new Promise((resolve) => (resolveRead = resolve)));

  await pressAfterGuard('Cancel');
  await act(async () => resolveRead([]));

  expect(screen.getByText('Bring your cards from Anki')).toBeOnTheScreen();
});

it('keeps the preview when the storage is full', async () => {
  const { keyValueStore } = await renderImport();
  await pickFile(await buildAnkiPackage({ notes: buildSampleNotes(400) }));
  keyValueStore.capacityBytes = 40_000;

  await pressAfterGuard('Import 400 cards');

  expect(await screen.findByText('Could not save the pack')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import 400 cards' })).toBeOnTheScreen();
});
