import { act, fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { MAX_COMMENT_LENGTH } from '@/domain/records/mistakeReportSchema';
import { pressAfterGuard } from '@/test/pressAfterGuard';
import { BIOLOGY, LESSONS } from '@/test/progressFixtures';
import { pressButton, pressControl, renderApp } from '@/test/renderApp';
import { TEST_ACCOUNT } from '@/test/signInActions';

jest.useFakeTimers();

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

it("syncs a signed-in student's report", async () => {
  const { remoteStore } = await openLessonReport(TEST_ACCOUNT);

  await submitComment(COMMENT);
  await act(() => jest.advanceTimersByTimeAsync(SYNC_TIMEOUT_MS));

  const reports = await remoteStore.listDocuments(`users/${TEST_ACCOUNT.uid}/mistakeReports`);
  expect(reports).toMatchObject([
    { contentType: 'lesson', contentId: LESSON.id, comment: COMMENT },
  ]);
});

it("shares a guest's report from the feedback of an exercise", async () => {
  await renderApp({ subjects: [BIOLOGY], path: `exercises/lesson/${LESSON.id}` });
  await pressAfterGuard(/^A, /);
  await pressAfterGuard('Semnalează o greșeală');

  await submitComment(COMMENT);

  expect(Share.share).toHaveBeenCalledWith({
    message: expect.stringContaining(`${LESSON.exerciseIds[0]}\nConținut greșit\n${COMMENT}`),
  });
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
