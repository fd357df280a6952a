import '@/test/mockFlashListLayout';

import { fireEvent, screen } from '@testing-library/react-native';

import { getFormulaText } from '@/domain/markdown/getFormulaText';
import { MAX_CARD_SIDE_LENGTH } from '@/domain/records/cardSchema';
import { addCards } from '@/store/flashcards/cards';
import { saveRecord } from '@/store/records/recordThunks';
import { buildCardContents } from '@/test/flashcardBuilders';
import { SUBJECTS } from '@/test/flashcardFixtures';
import { pressAfterGuard } from '@/test/pressAfterGuard';
import { pressButton, renderApp, restartApp } from '@/test/renderApp';

const PACK_PATH = 'pack/pack-1';
const NEW_CARD_PATH = `${PACK_PATH}/card`;

function renderPack(path = PACK_PATH, cards = buildCardContents(2)) {
  const seedStore = (dispatch) => {
    dispatch(saveRecord('packs', { id: 'pack-1', title: 'Formule', source: 'user', createdAt: 0 }));
    return dispatch(addCards({ packId: 'pack-1' }, cards));
  };
  return renderApp({ subjects: SUBJECTS, seedStore, path });
}

async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

it('keeps an added card after a restart', async () => {
  const services = await renderPack(NEW_CARD_PATH);
  await typeText('Față', 'a_1_b');
  await typeText('Verso', '5$ sau 6$');
  await pressButton('Adaugă cardul');

  await restartApp(services, PACK_PATH);

  expect(await screen.findByText('5$ sau 6$')).toBeOnTheScreen();
});

it('shows an edited card in the list', async () => {
  await renderPack();
  await pressButton(/Întrebarea 1/);

  await typeText('Verso', 'Alt răspuns');
  await pressButton('Salvează');

  expect(await screen.findByRole('button', { name: /Alt răspuns/ })).toBeOnTheScreen();
});

it('offers no review once every card is reviewed', async () => {
  await renderPack(PACK_PATH, buildCardContents(1));
  await pressButton('Repetă pachetul');
  await pressAfterGuard('Arată răspunsul');
  await pressAfterGuard(/^Bine/);

  await pressAfterGuard('Gata');

  expect(await screen.findByText('Nimic de repetat azi')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Repetă pachetul' })).toBeNull();
});

it("typesets a formula in a card's row", async () => {
  await renderPack(PACK_PATH, [{ front: 'Cubul lui x', back: '\\(x^3\\)', textFormat: 'plain' }]);

  expect(await screen.findByRole('img', { name: getFormulaText('x^3') })).toBeOnTheScreen();
});

it('names the limit of an over-long side', async () => {
  await renderPack(NEW_CARD_PATH);
  await typeText('Verso', 'a'.repeat(MAX_CARD_SIDE_LENGTH + 1));

  await pressButton('Adaugă cardul');

  expect(screen.getByText(/cel mult 20\.000 de caractere/)).toBeOnTheScreen();
});

it('keeps typed text when the student declines to discard it', async () => {
  await renderPack(NEW_CARD_PATH);
  await typeText('Față', 'Ciornă');

  await pressButton('Înapoi');
  await pressButton('Mai scriu');

  expect(await screen.findByDisplayValue('Ciornă')).toBeOnTheScreen();
});

it('undoes the deletion of a card', async () => {
  await renderPack();
  await pressButton(/Întrebarea 1/);
  await pressButton('Șterge cardul');
  expect(await screen.findByText('1 card')).toBeOnTheScreen();

  await pressButton('Anulează');

  expect(await screen.findByText('Întrebarea 1')).toBeOnTheScreen();
});

it('searches without diacritics', async () => {
  await renderPack();

  await typeText('Caută în pachet', 'solutia 2');

  expect(screen.getByText(/Întrebarea/)).toHaveTextContent('Întrebarea 2');
});

it.each(['pack/unknown', `${NEW_CARD_PATH}/unknown`])('does not find %s', async (path) => {
  await renderPack(path);

  expect(await screen.findByText('Nu am găsit pagina')).toBeOnTheScreen();
});
