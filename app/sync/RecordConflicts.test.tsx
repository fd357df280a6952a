import { act, fireEvent, screen } from '@testing-library/react-native';

import { findLesson } from '@/services/content/contentIndex';
import { loadSubjectContent } from '@/services/content/loadSubjectContent';
import { recordAttempt } from '@/store/exercises/attempts';
import { TEST_NOW_MS } from '@/test/createTestServices';
import { pressButton, renderApp } from '@/test/renderApp';
import { TEST_ACCOUNT } from '@/test/signInActions';
import { createSignedInServices, SyncDevice } from '@/test/syncDevice';

// The student types an answer, and a later one arrives from the tablet while the exercise is open.
beforeEach(async () => {
  const { exercisesById } = await loadSubjectContent('biology');
  const { id, lessonId } = Object.values(exercisesById).find(({ type }) => type === 'structured')!;
  const otherIds = findLesson(lessonId)!.lesson.exerciseIds.filter((otherId) => otherId !== id);
  const services = await renderApp({
    subjects: [{ id: 'biology', syllabusVariants: [] }],
    account: TEST_ACCOUNT,
    path: `exercises/lesson/${lessonId}`,
    seedStore: (dispatch) =>
      otherIds.forEach((exerciseId) =>
        dispatch(recordAttempt({ exerciseId, isCorrect: true, answerText: '' })),
      ),
  });
  fireEvent.changeText(await screen.findByLabelText('Răspunsul tău'), 'De pe telefon');

  const tablet = await new SyncDevice(createSignedInServices(services)).start();
  tablet.services.clock.setNowMs(TEST_NOW_MS + 60_000);
  tablet.saveDraft('De pe tabletă', id);
  await act(async () => {
    await tablet.runSync();
    await jest.advanceTimersByTimeAsync(15_000);
  });
});

it('shows the later text in the open editor', () => {
  expect(screen.getByDisplayValue('De pe tabletă')).toBeOnTheScreen();
});

it('shows the losing text in the sheet', async () => {
  await pressButton(/Mai ai o versiune/);

  expect(screen.getByText('De pe telefon')).toBeOnTheScreen();
});

it('restores the losing text into the editor', async () => {
  await pressButton(/Mai ai o versiune/);

  await pressButton('Folosește');

  expect(screen.getByDisplayValue('De pe telefon')).toBeOnTheScreen();
});

it('discards the losing text after a confirmation', async () => {
  await pressButton(/Mai ai o versiune/);
  await pressButton('Șterge');
  expect(screen.getByText('Ștergi această versiune?')).toBeOnTheScreen();

  await pressButton('Șterge');

  expect(screen.queryByText('Mai ai o versiune')).toBeNull();
});
