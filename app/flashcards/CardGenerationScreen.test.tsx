import '@/test/mockFlashListLayout';

import { screen } from '@testing-library/react-native';

import { BackendError } from '@/domain/backend/BackendError';
import { GENERATE_CARDS } from '@/domain/flashcards/generationContracts';
import { getSubjectOutline } from '@/services/content/contentIndex';
import { saveRecord } from '@/store/records/recordThunks';
import {
  fillField,
  listCallInputs,
  mockCorrectionServer,
  renderStudentApp,
} from '@/test/correctionActions';
import { pressButton, restartApp } from '@/test/renderApp';
import { buyPremium } from '@/test/subscriptionActions';

const PATH = 'generate-cards';
const NOTES = 'Ion este un roman de Liviu Rebreanu, apărut în 1920.';
const CARDS = [
  { front: 'Cine a scris Ion?', back: 'Liviu Rebreanu' },
  { front: 'Când a apărut Ion?', back: '1920' },
];

async function pasteNotes(services = mockCorrectionServer(), options = {}) {
  services.functionsClient.setHandler(GENERATE_CARDS, () => ({ cards: CARDS }));
  await renderStudentApp({ services, path: 'flashcards', ...options });
  await pressButton('Carduri din notițe');
  await fillField('Notițele tale', NOTES);
  return services;
}

async function generateDrafts() {
  const services = await pasteNotes();
  await pressButton('Generează carduri');
  await screen.findByText('Cine a scris Ion?');
  return services;
}

it('saves the edited cards and omits the discarded ones', async () => {
  await generateDrafts();
  await pressButton('Elimină cardul 2');
  await pressButton('Editează cardul 1');
  await fillField('Față', 'Autorul romanului Ion');

  await pressButton('Păstrează 1 card');
  await pressButton('Salvează');

  expect(await screen.findByRole('button', { name: /Autorul romanului Ion/ })).toBeOnTheScreen();
  expect(screen.queryByText('Când a apărut Ion?')).toBeNull();
});

it("starts from the text of a lesson's notes", async () => {
  const { id } = getSubjectOutline('romanian').chapters[0]!.lessons[0]!;

  await renderStudentApp({
    path: `${PATH}/${id}`,
    seedStore: (dispatch) => dispatch(saveRecord('notes', { id, html: `<p>${NOTES}</p>` })),
  });

  expect(await screen.findByDisplayValue(NOTES)).toBeOnTheScreen();
});

it('blocks saving while a side is empty', async () => {
  await generateDrafts();
  await pressButton('Editează cardul 1');

  await fillField('Față', ' ');

  expect(screen.getByRole('button', { name: 'Păstrează 2 carduri' })).toBeDisabled();
});

it("sends a guest's notes after sign-in and purchase", async () => {
  const services = await pasteNotes(mockCorrectionServer('free'), { account: undefined });

  await pressButton('Generează carduri');
  await buyPremium();

  await screen.findByText('Cine a scris Ion?');
  expect(listCallInputs(services, GENERATE_CARDS)).toEqual([{ notes: NOTES }]);
});

it('keeps pasted notes across a restart', async () => {
  await restartApp(await pasteNotes(), PATH);

  expect(await screen.findByDisplayValue(NOTES)).toBeOnTheScreen();
});

it('keeps draft cards across a restart', async () => {
  await restartApp(await generateDrafts(), PATH);

  expect(await screen.findByText('Cine a scris Ion?')).toBeOnTheScreen();
});

it('returns to the notes when all drafts are discarded', async () => {
  await generateDrafts();

  await pressButton('Șterge toate cardurile');
  await pressButton('Șterge');

  expect(await screen.findByDisplayValue(NOTES)).toBeOnTheScreen();
});

it('keeps the notes when generation fails', async () => {
  const { functionsClient } = await pasteNotes();
  functionsClient.setHandler(GENERATE_CARDS, () => {
    throw new BackendError('failed');
  });

  await pressButton('Generează carduri');

  await screen.findByText('Cardurile nu au fost generate');
  expect(screen.getByDisplayValue(NOTES)).toBeOnTheScreen();
});

it('says so when the notes give no cards', async () => {
  const { functionsClient } = await pasteNotes();
  functionsClient.setHandler(GENERATE_CARDS, () => ({ cards: [] }));

  await pressButton('Generează carduri');

  expect(await screen.findByText('Nu am găsit idei pentru carduri')).toBeOnTheScreen();
});

it('names the limit for notes above 20,000 characters', async () => {
  await pasteNotes();

  await fillField('Notițele tale', 'a'.repeat(20_001));

  expect(screen.getByText(/prea lung: 20\.001 din 20\.000/)).toBeOnTheScreen();
});
