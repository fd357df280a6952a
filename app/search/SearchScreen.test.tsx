import { fireEvent, screen } from '@testing-library/react-native';

import { normalizeText } from '@/domain/text/normalizeText';
import { getSubjectOutline } from '@/services/content/contentIndex';
import { loadSubjectContent } from '@/services/content/loadSubjectContent';
import { addCards } from '@/store/flashcards/cards';
import { createPublishedServices } from '@/test/createPublishedServices';
import { BIOLOGY, LESSONS } from '@/test/progressFixtures';
import { flushPromises, pressButton, renderApp } from '@/test/renderApp';

const ECONOMICS = { id: 'economics', syllabusVariants: [] };

async function typeQuery(query) {
  fireEvent.changeText(await screen.findByPlaceholderText('Noțiune, operă sau autor'), query);
  await flushPromises();
}

it('opens the lesson whose title is typed without diacritics', async () => {
  const { title } = LESSONS[0];
  await renderApp({ subjects: [BIOLOGY], path: 'subjects' });
  await pressButton('Caută');

  await typeQuery(normalizeText(title));
  const [firstResult] = await screen.findAllByRole('button', { name: /^Lecție · / });
  fireEvent.press(firstResult);

  expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
});

it.each(['menelaos', 'menelaus', 'l hopital'])(
  'finds a lesson by the spelling "%s"',
  async (query) => {
    await renderApp({ subjects: [{ id: 'mathematics', syllabusVariants: [] }], path: 'search' });

    await typeQuery(query);

    expect(await screen.findByRole('button', { name: /^Lecție · / })).toBeOnTheScreen();
  },
);

it('does not search a subject that is not chosen', async () => {
  await renderApp({ subjects: [BIOLOGY], path: 'search' });

  await typeQuery('Eminescu');

  expect(await screen.findByText('Nu am găsit nimic')).toBeOnTheScreen();
});

it("offers to edit a found card of the student's own", async () => {
  const card = { front: 'Ce este un xilofon?', back: 'Un instrument', textFormat: 'plain' };
  const seedStore = (dispatch) => dispatch(addCards({ title: 'Muzică', source: 'user' }, [card]));
  await renderApp({ subjects: [BIOLOGY], seedStore, path: 'search' });

  await typeQuery('xilofon');
  await pressButton(/^Card · Muzică/);

  expect(await screen.findByRole('button', { name: 'Editează cardul' })).toBeOnTheScreen();
});

it('names an online subject that is not downloaded', async () => {
  await renderApp({ subjects: [ECONOMICS], path: 'search' });

  expect(await screen.findByText('Încă nu putem căuta în Economie')).toBeOnTheScreen();
});

it('searches a downloaded online subject', async () => {
  const services = createPublishedServices();
  await loadSubjectContent('economics', services);
  await renderApp({ subjects: [ECONOMICS], services, path: 'search' });

  await typeQuery(getSubjectOutline('economics').chapters[0].lessons[0].title);

  expect(await screen.findByRole('heading', { name: /rezultat/ })).toBeOnTheScreen();
});
