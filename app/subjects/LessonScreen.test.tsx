import { fireEvent, screen } from '@testing-library/react-native';

import { SUBJECT_LOADERS } from '@/generated/content';
import { findLesson } from '@/services/content/contentIndex';
import { selectStudyPosition } from '@/store/subjects/studyPosition';
import { flushPromises, pressButton, pressControl, renderApp, restartApp } from '@/test/renderApp';
import { startTestStore } from '@/test/startTestStore';

const subjects = [{ id: 'biology', syllabusVariants: [] }];
const path = 'lesson/bio-cell';
const LESSON_TEXT = /mitocondri/i;

const findCoveredToggle = () => screen.findByRole('checkbox', { name: 'Am parcurs' });

async function scrollLesson(progress: number) {
  fireEvent.scroll(await screen.findByText('Lecția următoare'), {
    nativeEvent: {
      contentOffset: { y: 2000 * progress },
      contentSize: { height: 2600 },
      layoutMeasurement: { height: 600 },
    },
  });
}

it('acceptance 1: a fresh offline install shows a Biology lesson', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('offline'));
  const services = await renderApp();

  await pressControl('checkbox', /Biologie/);
  await pressButton('Continuă');
  await pressButton('Începe să înveți');
  await pressControl('tab', 'Materii');
  await pressButton(new RegExp(findLesson('bio-cell').chapter.title));
  await pressButton('Începe prima lecție');

  expect(await screen.findAllByText(LESSON_TEXT)).not.toHaveLength(0);
  expect(fetchSpy).not.toHaveBeenCalled();
  expect(services.crashReporter.reports).toEqual([]);
});

it('keeps a lesson covered after a restart', async () => {
  const services = await renderApp({ subjects, path });

  await pressControl('checkbox', 'Am parcurs');
  await restartApp(services, path);

  expect(await findCoveredToggle()).toBeChecked();
});

it('clears the covered mark on a second press', async () => {
  await renderApp({ subjects, path });

  await pressControl('checkbox', 'Am parcurs');
  await pressControl('checkbox', 'Am parcurs');

  expect(await findCoveredToggle()).not.toBeChecked();
});

it('saves the opened lesson as the study position', async () => {
  const services = await renderApp({ subjects, path });
  await findCoveredToggle();
  await flushPromises();

  const store = await startTestStore(services);

  expect(selectStudyPosition(store.getState())).toMatchObject({
    activity: 'lesson',
    lessonId: 'bio-cell',
  });
});

it('shows the scrolled share as reading progress', async () => {
  await renderApp({ subjects, path });

  await scrollLesson(0.5);

  expect(screen.getByLabelText('Cât ai citit din lecție')).toHaveAccessibilityValue({ now: 50 });
});

it('opens the exercises of the lesson', async () => {
  await renderApp({ subjects, path });

  await pressButton('Exersează');

  const { exerciseIds } = findLesson('bio-cell').lesson;
  expect(await screen.findByText(`1 / ${exerciseIds.length}`)).toBeOnTheScreen();
});

it('opens the next lesson', async () => {
  await renderApp({ subjects, path });

  await pressButton(/Lecția următoare/);

  const name = findLesson('bio-cell-division').lesson.title;
  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
});

it.each(['Exersează', /Lecția următoare/])(
  'marks a lesson covered when %s is pressed at its end',
  async (buttonName) => {
    const services = await renderApp({ subjects, path });
    await scrollLesson(1);

    await pressButton(buttonName);
    await restartApp(services, path);

    expect(await findCoveredToggle()).toBeChecked();
  },
);

it('leaves a half-read lesson uncovered when its exercises open', async () => {
  const services = await renderApp({ subjects, path });
  await scrollLesson(0.5);

  await pressButton('Exersează');
  await restartApp(services, path);

  expect(await findCoveredToggle()).not.toBeChecked();
});

it('shows a skeleton while the subject loads', async () => {
  jest.spyOn(SUBJECT_LOADERS, 'biology').mockReturnValueOnce(new Promise(() => {}));

  await renderApp({ subjects, path });

  expect(await screen.findByRole('progressbar', { name: 'Se încarcă' })).toBeOnTheScreen();
});

it('loads the lesson on a retry after a failure', async () => {
  jest.spyOn(SUBJECT_LOADERS, 'biology').mockRejectedValueOnce(new Error('load failed'));
  await renderApp({ subjects, path });

  await pressButton('Încearcă din nou');

  expect(await screen.findAllByText(LESSON_TEXT)).not.toHaveLength(0);
});
