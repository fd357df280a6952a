import { fireEvent, screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

import { shuffleOptions } from '@/domain/exercises/shuffleOptions';
import { countWords } from '@/domain/text/countWords';
import { getLocalDayStart } from '@/domain/time/localDays';
import { findWork, loadWorkContent } from '@/services/works/workIndex';
import { recordAttempt } from '@/store/exercises/attempts';
import { updateDraft } from '@/store/exercises/drafts';
import { pressAfterGuard } from '@/test/pressAfterGuard';
import { pressButton, pressControl, renderApp, restartApp } from '@/test/renderApp';

const POEM = findWork('work-plumb');
const NOVELLA = findWork('work-alexandru-lapusneanul');
const ESSAY_ID = POEM.exerciseIds.at(-1);
const QUIZ_PATH = `exercises/workQuiz/${POEM.id}`;

function openPath(path, seedStore?) {
  return renderApp({ path, seedStore, subjects: [{ id: 'romanian', syllabusVariants: [] }] });
}

async function searchWorks(query) {
  await openPath('works');
  fireEvent.changeText(await screen.findByLabelText('Caută un titlu sau un autor'), query);
}

function answerFirstQuestion(isCorrect, attemptCount = 0) {
  const options = shuffleOptions([true, false, false, false], POEM.exerciseIds[0], attemptCount);
  return pressAfterGuard(new RegExp(`^${'ABCD'[options.indexOf(isCorrect)]}, `));
}

function seedEssayAttempt(dispatch) {
  dispatch(recordAttempt({ exerciseId: ESSAY_ID, isCorrect: true, answerText: 'Eseul meu.' }));
}

describe('the list', () => {
  it('counts a work with only an essay attempt as practised', async () => {
    await openPath('works', seedEssayAttempt);

    await screen.findByText('Exersate');

    expect(screen.getByText('1')).toBeOnTheScreen();
  });

  it('finds a title typed without diacritics', async () => {
    await searchWorks('lapusneanul');

    expect(screen.getByText(NOVELLA.title)).toBeOnTheScreen();
    expect(screen.queryByText(POEM.title)).toBeNull();
  });

  it.each(['Poezie', 'Simbolism'])('filters by %s', async (chipLabel) => {
    await openPath('works');

    await pressControl('radio', chipLabel);

    expect(screen.getByText(POEM.title)).toBeOnTheScreen();
    expect(screen.queryByText(NOVELLA.title)).toBeNull();
  });

  it('clears a search that has no result', async () => {
    await searchWorks('xyz');

    await pressButton('Arată toate operele');

    expect(screen.getByText(POEM.title)).toBeOnTheScreen();
  });
});

describe("a work's page", () => {
  it('opens a public-domain text in the in-app browser', async () => {
    await openPath(`works/${NOVELLA.id}`);

    await pressControl('link', /wikisource/);

    expect(openBrowserAsync).toHaveBeenCalledWith(NOVELLA.fullTextLinks[0].url);
  });

  it('reports a link that fails to open', async () => {
    await openPath(`works/${NOVELLA.id}`);
    openBrowserAsync.mockRejectedValueOnce(new Error('No activity handles the URL'));

    await pressControl('link', /wikisource/);

    expect(await screen.findByText('Nu am putut deschide linkul.')).toBeOnTheScreen();
  });

  it('says where to find a protected text', async () => {
    await openPath(`works/${POEM.id}`);

    expect(await screen.findByText(/protejată de drepturi de autor/)).toBeOnTheScreen();
  });

  it.each([
    [/Fișa operei/, 'Context'],
    [/Planul eseului/, 'Introducere'],
  ])('opens %s', async (buttonName, expectedHeading) => {
    await openPath(`works/${POEM.id}`);

    await pressButton(buttonName);

    expect(await screen.findByText(expectedHeading)).toBeOnTheScreen();
  });

  it('opens the model essay with its word count', async () => {
    const { modelAnswer } = (await loadWorkContent(POEM.id)).exercises.at(-1);
    await openPath(`works/${POEM.id}`);

    await pressButton(/Eseu model/);

    expect(await screen.findByText(new RegExp(`^${countWords(modelAnswer)} `))).toBeOnTheScreen();
  });

  it('opens the essay exercise', async () => {
    await openPath(`works/${POEM.id}`);

    await pressButton(/Scrie eseul/);

    expect(await screen.findByText('RĂSPUNS REDACTAT')).toBeOnTheScreen();
  });

  it('says that the essay has an attempt', async () => {
    await openPath(`works/${POEM.id}`, seedEssayAttempt);

    expect(await screen.findByText(/L-ai scris deja/)).toBeOnTheScreen();
  });

  it('offers to continue a draft that follows an attempt', async () => {
    await openPath(`works/${POEM.id}`, (dispatch) => {
      seedEssayAttempt(dispatch);
      dispatch(updateDraft(ESSAY_ID, { text: 'Al doilea eseu.' }));
    });

    expect(await screen.findByText('Continuă ciorna salvată')).toBeOnTheScreen();
  });

  it('counts the answered questions', async () => {
    const services = await openPath(QUIZ_PATH);
    await answerFirstQuestion(true);

    await restartApp(services, `works/${POEM.id}`);

    expect(await screen.findByText(/Ai răspuns la 1 din/)).toBeOnTheScreen();
  });
});

it('returns a missed question through the missed queue on the next day', async () => {
  const services = await openPath(QUIZ_PATH);
  await answerFirstQuestion(false);
  services.clock.setNowMs(getLocalDayStart(services.clock.getNowMs(), 1));
  await restartApp(services);

  await pressButton(/1 greșeală de reluat/);
  await answerFirstQuestion(true, 1);

  expect(screen.getByText('Exercițiul revine peste 3 zile')).toBeOnTheScreen();
});

it("excludes a work's exercises from coverage", async () => {
  await openPath('subjects', (dispatch) =>
    POEM.exerciseIds.forEach((exerciseId) =>
      dispatch(recordAttempt({ exerciseId, isCorrect: true, answerText: '' })),
    ),
  );

  await screen.findAllByText('0%');

  expect(screen.queryByText(/^[1-9]\d*%$/)).toBeNull();
});

it.each([
  'works/unknown',
  'works/unknown/text/study',
  `works/${POEM.id}/text/unknown`,
  'exercises/workQuiz/unknown',
])('shows the not-found state for %s', async (path) => {
  await openPath(path);

  expect(await screen.findByText('Nu am găsit pagina')).toBeOnTheScreen();
});
