import { act, fireEvent, screen } from '@testing-library/react-native';

import { DOUBLE_TAP_TIMEOUT_MS } from '@/components/exercises/DoubleTapGuard';
import { recordAttempt } from '@/store/exercises/attempts';
import { pressAfterGuard } from '@/test/pressAfterGuard';
import { renderApp } from '@/test/renderApp';

/** A round starts with the missed questions, so seeding a miss selects the first question. */
async function renderQuestion(exerciseId) {
  await renderApp({
    subjects: [{ id: 'geography', syllabusVariants: [] }],
    seedStore: (dispatch) =>
      dispatch(recordAttempt({ exerciseId, isCorrect: false, answerText: '' })),
    path: 'climogram-quiz',
  });
  fireEvent(await screen.findByLabelText(/^ianuarie: /), 'layout', {
    nativeEvent: { layout: { width: 350 } },
  });
}

async function submitReading(text) {
  await act(() => jest.advanceTimersByTimeAsync(DOUBLE_TAP_TIMEOUT_MS));
  fireEvent.changeText(screen.getByLabelText('Răspunsul tău, în °C'), text);
  await pressAfterGuard('Verifică');
}

it('accepts a reading within the tolerance', async () => {
  await renderQuestion('climogram:iasi:temperature-range');

  await submitReading('24');

  expect(screen.getByText('Corect!')).toBeOnTheScreen();
});

it('shows the calculation after a miss', async () => {
  await renderQuestion('climogram:iasi:temperature-range');

  await submitReading('20,3');

  expect(screen.getByText(/22,4 − \(−2,1\) = 24,5/)).toBeOnTheScreen();
});

it('asks again, without grading, when the answer is not a number', async () => {
  await renderQuestion('climogram:iasi:temperature-range');

  await submitReading('mare');

  expect(screen.getByText(/Scrie un singur număr/)).toBeOnTheScreen();
});

it('hides the name of the station when it asks for the climate type', async () => {
  await renderQuestion('climogram:sevilla:climate-type');

  expect(screen.queryByText('Sevilla')).toBeNull();
});
