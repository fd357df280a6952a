import { screen } from '@testing-library/react-native';

import { MINUTES_PER_EXERCISE } from '@/domain/progress/studySteps';
import { loadSubjectContent } from '@/services/content/loadSubjectContent';
import { updateProfile } from '@/store/profile/profile';
import { BIOLOGY, LESSONS } from '@/test/progressFixtures';
import { pressButton, renderApp } from '@/test/renderApp';

jest.mock('@/services/content/loadSubjectContent', () => ({
  loadSubjectContent: jest.fn(
    jest.requireActual('@/services/content/loadSubjectContent').loadSubjectContent,
  ),
}));

it('estimates the plan without loading subject content', async () => {
  loadSubjectContent.mockClear();

  await renderApp({ subjects: [BIOLOGY] });

  expect(await screen.findByText(/^circa \d+ (de )?minute$/)).toBeOnTheScreen();
  expect(loadSubjectContent).not.toHaveBeenCalled();
});

it('opens the planned lesson', async () => {
  await renderApp({ subjects: [BIOLOGY] });

  await pressButton(/lecție nouă|lecții noi/);

  expect(await screen.findByRole('heading', { name: LESSONS[0].title })).toBeOnTheScreen();
});

it("opens only the part of a lesson's exercises that fits the day", async () => {
  const seedStore = (dispatch) => dispatch(updateProfile({ minutesPerDay: 15 }));
  await renderApp({ subjects: [BIOLOGY], seedStore });
  const expectedCount = Math.floor((15 - LESSONS[0].readingMinutes) / MINUTES_PER_EXERCISE);

  await pressButton(/exerciții noi/);

  expect(await screen.findByText(`1 / ${expectedCount}`)).toBeOnTheScreen();
});

it('names the first lesson as a start when the exercises span several lessons', async () => {
  const seedStore = (dispatch) => dispatch(updateProfile({ minutesPerDay: 120 }));

  await renderApp({ subjects: [BIOLOGY], seedStore });

  expect(await screen.findByRole('button', { name: /exerciții noi/ })).toHaveTextContent(
    /Începi cu/,
  );
});

it.each([
  ['2027-02-15', 'Termini materia înainte de examen'],
  ['2027-06-10', 'În ritmul ales nu termini materia'],
  ['2027-06-16', 'Nu mai este timp pentru toată materia'],
  ['2027-06-18', 'Dacă vrei să repeți'],
])('says on %s: %s', async (date, expectedText) => {
  const { clock } = await renderApp({ subjects: [BIOLOGY] });

  clock.setNowMs(Date.parse(`${date}T12:00`));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('suggests a simulation when one is due', async () => {
  const { clock } = await renderApp({ subjects: [{ id: 'romanian', syllabusVariants: [] }] });

  clock.setNowMs(Date.parse('2027-05-01T12:00'));

  expect(await screen.findByText('E timpul pentru o simulare')).toBeOnTheScreen();
});
