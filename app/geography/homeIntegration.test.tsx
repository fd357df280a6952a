import { screen } from '@testing-library/react-native';

import { recordAttempt } from '@/store/exercises/attempts';
import { createTestServices, TEST_NOW_MS } from '@/test/createTestServices';
import { renderApp } from '@/test/renderApp';

const DAY_MS = 86_400_000;

jest.mock('@/generated/geography', () => {
  throw new Error('The map data was evaluated before Home');
});
jest.mock('react-native-gifted-charts', () => {
  throw new Error('The chart library was evaluated before Home');
});

async function renderHomeAfterMisses(subjectId) {
  const services = createTestServices();
  await renderApp({
    services,
    subjects: [{ id: subjectId, syllabusVariants: [] }],
    seedStore: (dispatch) => {
      for (const exerciseId of ['map:rivers:olt:name', 'climogram:iasi:temperature-range']) {
        dispatch(recordAttempt({ exerciseId, isCorrect: false, answerText: '' }));
      }
      services.clock.setNowMs(TEST_NOW_MS + DAY_MS);
    },
  });
  await screen.findByText('Spor la învățat!');
}

it('counts map and climogram misses without loading maps or charts', async () => {
  await renderHomeAfterMisses('geography');

  expect(screen.getByText('2 greșeli de reluat')).toBeOnTheScreen();
});

it('hides those misses once Geography is no longer chosen', async () => {
  await renderHomeAfterMisses('history');

  expect(screen.queryByText('2 greșeli de reluat')).toBeNull();
});
