import { screen } from '@testing-library/react-native';

import { saveStudyPosition } from '@/store/subjects/studyPosition';
import { BIOLOGY, CHAPTERS, coverLessons, LESSONS } from '@/test/progressFixtures';
import { pressButton, renderApp } from '@/test/renderApp';

const coverPlantAnimalLessons = (dispatch) => dispatch(coverLessons(LESSONS));

it('shows a score of 0 on the first day', async () => {
  await renderApp({ subjects: [BIOLOGY] });

  expect(await screen.findByLabelText('Scor de pregătire: 0 din 100')).toBeOnTheScreen();
});

it('raises the score for covered lessons', async () => {
  await renderApp({ subjects: [BIOLOGY], seedStore: coverPlantAnimalLessons });

  expect(await screen.findByLabelText(/Scor de pregătire: [1-9]/)).toBeOnTheScreen();
});

it('does not count the lessons of another syllabus variant', async () => {
  const subjects = [{ id: 'biology', syllabusVariants: ['anatomy'] }];

  await renderApp({ subjects, seedStore: coverPlantAnimalLessons });

  expect(await screen.findByLabelText('Scor de pregătire: 0 din 100')).toBeOnTheScreen();
});

it('explains that the score predicts no grade', async () => {
  await renderApp({ subjects: [BIOLOGY] });

  await pressButton('Cum se calculează scorul');

  expect(screen.getByText(/Nu îți prezice nota/)).toBeOnTheScreen();
});

it('updates the countdown when the day changes while the app is open', async () => {
  const { clock } = await renderApp({ subjects: [BIOLOGY] });

  clock.setNowMs(Date.parse('2027-06-16T00:00'));

  expect(await screen.findByText('1 zi')).toBeOnTheScreen();
});

it('shows the state for after the exam', async () => {
  const { clock } = await renderApp({ subjects: [BIOLOGY] });

  clock.setNowMs(Date.parse('2027-06-18T00:00'));

  expect(await screen.findByText('Probele din iunie s-au încheiat')).toBeOnTheScreen();
});

it('offers to continue the last opened lesson', async () => {
  const chapter = CHAPTERS[2];
  const [lesson] = chapter.lessons;
  const position = { activity: 'lesson', chapterId: chapter.id, lessonId: lesson.id };

  await renderApp({
    subjects: [BIOLOGY],
    seedStore: (dispatch) => dispatch(saveStudyPosition(position)),
  });

  expect(await screen.findByText(lesson.title)).toBeOnTheScreen();
});

it('says "Continuă" when lessons are covered but no position is stored', async () => {
  await renderApp({ subjects: [BIOLOGY], seedStore: coverPlantAnimalLessons });

  expect(await screen.findByRole('heading', { name: 'Continuă' })).toBeOnTheScreen();
});
