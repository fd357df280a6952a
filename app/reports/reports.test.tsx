import { act, fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { MAX_COMMENT_LENGTH } from '@/domain/records/mistakeReportSchema';
import { pressAfterGuard } from '@/test/pressAfterGuard';
import { answerExercises, BIOLOGY, LESSONS } from '@/test/progressFixtures';
import { pressButton, pressControl, renderApp } from '@/test/renderApp';
import { TEST_ACCOUNT } from '@/test/signInActions';
import { findScore, startSimulation, submitPaper, typeAnswer } from '@/test/simulationActions';
import { ESSAY_ITEM, ROMANIAN_PAPER } from '@/test/simulationFixtures';

const SYNC_TIMEOUT_MS = 20_000;
const [LESSON] = LESSONS;
const COMMENT = 'Lipsește un cuvânt';

beforeEach(() => {
  jest.spyOn(Share, 'share').mockReset().mockResolvedValue({ action: Share.sharedAction });
});

async function openLessonReport(account) {
  const services = await renderApp({ subjects: [BIOLOGY], account, path: `lesson/${LESSON.id}` });
  await pressButton('Semnalează o greșeală');
  return services;
}

async function submitComment(comment) {
  fireEvent.changeText(await screen.findByLabelText('Ce ai observat?'), comment);
  await pressButton('Trimite semnalarea');
}

async function listSyncedReports(remoteStore) {
  await act(() => jest.advanceTimersByTimeAsync(SYNC_TIMEOUT_MS));
  return remoteStore.listDocuments(`users/${TEST_ACCOUNT.uid}/mistakeReports`);
}

function getSharedMessage() {
  return Share.share.mock.lastCall[0].message;
}

it("syncs a signed-in student's report", async () => {
  const { remoteStore } = await openLessonReport(TEST_ACCOUNT);

  await submitComment(COMMENT);

  expect(await listSyncedReports(remoteStore)).toMatchObject([
    { contentType: 'lesson', contentId: LESSON.id, comment: COMMENT },
  ]);
});

it("shares a guest's report from the feedback of an exercise", async () => {
  await renderApp({ subjects: [BIOLOGY], path: `exercises/lesson/${LESSON.id}` });
  await pressAfterGuard(/^A, /);
  await pressAfterGuard('Semnalează o greșeală');

  await submitComment(COMMENT);

  expect(getSharedMessage()).toContain(`${LESSON.exerciseIds[0]}\nConținut greșit\n${COMMENT}`);
});

it('reports a map question', async () => {
  // A round starts with the question that was answered incorrectly.
  const questionId = 'map:counties:satu-mare:name';
  await renderApp({
    subjects: [{ id: 'geography', syllabusVariants: [] }],
    seedStore: (dispatch) => dispatch(answerExercises([questionId], false)),
    path: 'maps/counties/name',
  });
  await pressAfterGuard(/^A, /);
  await pressAfterGuard('Semnalează o greșeală');

  await submitComment(COMMENT);

  expect(getSharedMessage()).toContain(`Exercițiul: ${questionId}`);
});

it("reports a work's text", async () => {
  const subjects = [{ id: 'romanian', syllabusVariants: [] }];
  await renderApp({ subjects, path: 'works/work-ion/text/study' });
  await pressButton('Semnalează o greșeală');

  await submitComment(COMMENT);

  expect(getSharedMessage()).toContain('Opera: work-ion:study');
});

it('reports a simulation item', async () => {
  const { services } = await startSimulation(ROMANIAN_PAPER);
  await typeAnswer('Un eseu', 'Răspunsul tău');
  await submitPaper();
  await findScore(10);
  await pressButton('Punctează-te după barem');
  await pressButton('Semnalează o greșeală');

  await submitComment(COMMENT);

  expect(await listSyncedReports(services.remoteStore)).toMatchObject([
    { contentType: 'simulationItem', contentId: ESSAY_ITEM.id },
  ]);
});

it('keeps the comment when sharing fails', async () => {
  Share.share.mockRejectedValue(new Error('share sheet is unavailable'));
  await openLessonReport();

  await submitComment(COMMENT);

  expect(await screen.findByText('Nu am putut trimite semnalarea')).toBeOnTheScreen();
  expect(screen.getByDisplayValue(COMMENT)).toBeOnTheScreen();
});

it.each([
  ['blank', ' ', /Scrie în câteva cuvinte/],
  ['too long', 'a'.repeat(MAX_COMMENT_LENGTH + 1), /Scurtează mesajul/],
])('refuses a comment that is %s', async (_name, comment, expectedMessage) => {
  await openLessonReport();
  await pressControl('radio', 'Altceva');

  await submitComment(comment);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(Share.share).not.toHaveBeenCalled();
});
