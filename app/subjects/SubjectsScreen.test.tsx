import { screen } from '@testing-library/react-native';

import { SUBJECT_OUTLINES } from '@/generated/content';
import { findChapter } from '@/services/content/contentIndex';
import { recordAttempt } from '@/store/exercises/attempts';
import { saveRecord } from '@/store/records/recordThunks';
import { pressControl, renderApp } from '@/test/renderApp';

const BIOLOGY = { id: 'biology', syllabusVariants: [] };
const MATHEMATICS_M1 = { id: 'mathematics', syllabusVariants: ['m1'] };
const MATHEMATICS_M2 = { id: 'mathematics', syllabusVariants: ['m2'] };

const getChapterTitle = (chapterId) => findChapter(chapterId).chapter.title;

function completeChapter(dispatch, chapterId, missedCount) {
  const { lessons } = findChapter(chapterId).chapter;
  for (const { id } of lessons) dispatch(saveRecord('lessonProgress', { id, isCovered: true }));
  for (const [index, exerciseId] of lessons.flatMap((lesson) => lesson.exerciseIds).entries()) {
    dispatch(recordAttempt({ exerciseId, isCorrect: index >= missedCount, answerText: '' }));
  }
}

it('offers only the chosen subjects', async () => {
  await renderApp({ subjects: [BIOLOGY, MATHEMATICS_M1], path: 'subjects' });

  expect(await screen.findByLabelText('Materiile tale')).toHaveTextContent('MatematicăBiologie');
});

it('shows no subject chip with a single subject', async () => {
  await renderApp({ subjects: [BIOLOGY], path: 'subjects' });
  await screen.findByText(getChapterTitle('bio-chapter-cell'));

  expect(screen.queryByRole('radio')).toBeNull();
});

it('shows the chapters of the pressed subject', async () => {
  await renderApp({ subjects: [BIOLOGY, MATHEMATICS_M1], path: 'subjects' });

  await pressControl('radio', 'Biologie');

  expect(screen.getByText(getChapterTitle('bio-chapter-cell'))).toBeOnTheScreen();
});

it('groups chapters under their school year', async () => {
  await renderApp({ subjects: [MATHEMATICS_M1], path: 'subjects' });

  expect(await screen.findByRole('heading', { name: 'Clasa a XI-a' })).toBeOnTheScreen();
});

it.each([
  [MATHEMATICS_M1, 1],
  [MATHEMATICS_M2, 0],
])('lists an M1 chapter for %j %i times', async (subject, expectedCount) => {
  await renderApp({ subjects: [subject], path: 'subjects' });

  await screen.findByText(getChapterTitle('math-chapter-matrices-determinants'));

  expect(screen.queryAllByText(getChapterTitle('math-chapter-permutations'))).toHaveLength(
    expectedCount,
  );
});

it('counts the missed exercises of a completed chapter', async () => {
  await renderApp({
    subjects: [MATHEMATICS_M1],
    path: 'subjects',
    seedStore: (dispatch) => completeChapter(dispatch, 'math-chapter-progressions', 2),
  });

  expect(await screen.findByText('Parcurs · 2 greșeli de reluat')).toBeOnTheScreen();
});

it('offers to change the subjects when a subject has no chapters', async () => {
  const outline = SUBJECT_OUTLINES.find(({ id }) => id === 'logic');
  jest.replaceProperty(outline, 'chapters', []);

  await renderApp({ subjects: [{ id: 'logic', syllabusVariants: [] }], path: 'subjects' });

  expect(await screen.findByRole('button', { name: 'Schimbă materiile' })).toBeOnTheScreen();
});
