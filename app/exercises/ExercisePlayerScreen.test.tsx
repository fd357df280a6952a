import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Exercise, MultipleChoiceExercise } from '@/domain/exercises/exerciseSchema';
import { shuffleOptions } from '@/domain/exercises/shuffleOptions';
import { getLocalDayStart } from '@/domain/time/localDays';
import { playAnswerHaptic } from '@/hooks/haptics';
import { findLesson, getSubjectOutline } from '@/services/content/contentIndex';
import { loadSubjectContent } from '@/services/content/loadSubjectContent';
import { recordAttempt } from '@/store/exercises/attempts';
import { createTestServices, type TestServices } from '@/test/createTestServices';
import { pressAfterGuard } from '@/test/pressAfterGuard';
import { renderApp, restartApp } from '@/test/renderApp';

jest.mock('@/hooks/haptics');
jest.mock('@/services/content/loadSubjectContent', () => ({
  loadSubjectContent: jest.fn(
    jest.requireActual('@/services/content/loadSubjectContent').loadSubjectContent,
  ),
}));

const subjects = [{ id: 'biology' as const, syllabusVariants: ['plant-animal' as const] }];
const lessons = getSubjectOutline('biology')
  .chapters.flatMap((chapter) => chapter.lessons)
  .filter(({ syllabusVariants }) => !syllabusVariants.includes('anatomy'));

/** The first exercise of a lesson whose second exercise is also multiple choice. */
let question: MultipleChoiceExercise;
let structuredExercise: Exercise;
let matchingExercise: Exercise;
/** Has two blanks, both of which take text. */
let blankExercise: Exercise;

beforeAll(async () => {
  const { exercisesById } = await loadSubjectContent('biology');
  const lessonExercises = lessons.map(({ exerciseIds }) =>
    exerciseIds.map((id) => exercisesById[id]!),
  );
  question = lessonExercises.flatMap(([first, second]) =>
    first?.type === 'multipleChoice' && second?.type === 'multipleChoice' ? first : [],
  )[0]!;
  const exercises = lessonExercises.flat();
  structuredExercise = exercises.find(({ type }) => type === 'structured')!;
  matchingExercise = exercises.find(({ type }) => type === 'matching')!;
  blankExercise = exercises.find(
    ({ blanks }) => blanks?.length === 2 && blanks.every(({ kind }) => kind === 'text'),
  )!;
});

function getLessonPath({ lessonId }: Exercise) {
  return `exercises/lesson/${lessonId}`;
}

/** Opens the lesson of `exercise` with all its other exercises already answered. */
function openLastExercise(exercise: Exercise) {
  const otherIds = findLesson(exercise.lessonId)!.lesson.exerciseIds.filter(
    (id) => id !== exercise.id,
  );
  return renderApp({
    subjects,
    path: getLessonPath(exercise),
    seedStore: (dispatch) =>
      otherIds.forEach((exerciseId) =>
        dispatch(recordAttempt({ exerciseId, isCorrect: true, answerText: '' })),
      ),
  });
}

function answerQuestion(isCorrect: boolean, attemptCount = 0) {
  const options = shuffleOptions([true, false, false, false], question.id, attemptCount);
  return pressAfterGuard(new RegExp(`^${'ABCD'[options.indexOf(isCorrect)]}, `));
}

async function advanceDays({ clock }: TestServices, dayCount: number) {
  clock.setNowMs(getLocalDayStart(clock.getNowMs(), dayCount));
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

it('acceptance 6: a missed exercise returns after a day and leaves after three correct answers', async () => {
  const services = await renderApp({ subjects, path: getLessonPath(question) });
  await answerQuestion(false);
  await pressAfterGuard('Închide');

  for (const [index, dayCount] of [1, 3, 7].entries()) {
    expect(await screen.findByText('Nicio greșeală de reluat azi')).toBeOnTheScreen();
    await advanceDays(services, dayCount);
    await pressAfterGuard(/1 greșeală de reluat/);
    await answerQuestion(true, index + 1);
    await pressAfterGuard('Continuă');
    await pressAfterGuard('Gata');
  }

  await advanceDays(services, 30);
  expect(screen.getByText('Nicio greșeală de reluat azi')).toBeOnTheScreen();
});

it('says when a missed exercise returns', async () => {
  await openLastExercise(question);

  await answerQuestion(false);

  expect(screen.getByText('Exercițiul revine mâine')).toBeOnTheScreen();
});

it('plays a haptic for the verdict', async () => {
  await openLastExercise(question);
  jest.mocked(playAnswerHaptic).mockClear();

  await answerQuestion(true);

  expect(playAnswerHaptic).toHaveBeenCalledWith(true);
});

it('opens the lesson from the feedback', async () => {
  await openLastExercise(question);
  await answerQuestion(false);

  await pressAfterGuard('Vezi lecția');

  const { title } = findLesson(question.lessonId)!.lesson;
  expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
});

it('does not answer the next exercise on a double tap', async () => {
  await renderApp({ subjects, path: getLessonPath(question) });
  await answerQuestion(true);
  await pressAfterGuard('Continuă');

  fireEvent.press(screen.getByRole('button', { name: /^D, / }));

  expect(screen.queryByRole('button', { name: 'Continuă' })).not.toBeOnTheScreen();
});

it('resumes after a restart', async () => {
  const services = await renderApp({ subjects, path: getLessonPath(question) });
  await answerQuestion(true);

  await restartApp(services, getLessonPath(question));

  expect(await screen.findByText(/^2 \/ \d+$/)).toBeOnTheScreen();
});

it('resumes from the continue tile on Home', async () => {
  await renderApp({ subjects, path: getLessonPath(question) });
  await answerQuestion(true);
  await pressAfterGuard('Închide');

  await pressAfterGuard(/Biologie · 1 din/);

  expect(await screen.findByText(/^2 \/ \d+$/)).toBeOnTheScreen();
});

it('restores a draft after a restart', async () => {
  const services = await openLastExercise(structuredExercise);
  fireEvent.changeText(await screen.findByLabelText('Răspunsul tău'), 'Ciorna mea');

  await restartApp(services, getLessonPath(structuredExercise));

  expect(await screen.findByDisplayValue('Ciorna mea')).toBeOnTheScreen();
});

it('restores the text of a blank after a restart', async () => {
  const services = await openLastExercise(blankExercise);
  fireEvent.changeText(await screen.findByLabelText('Spațiul 1'), 'citopl');

  await restartApp(services, getLessonPath(blankExercise));

  expect(await screen.findByDisplayValue('citopl')).toBeOnTheScreen();
});

it('restores an unchecked match after a restart', async () => {
  const services = await openLastExercise(matchingExercise);
  await pressAfterGuard(/^B, /);

  await restartApp(services, getLessonPath(matchingExercise));

  expect(await screen.findByRole('button', { name: /^B, .*, ales$/ })).toBeOnTheScreen();
});

it('shows a missed blank empty when it returns', async () => {
  const services = await openLastExercise(blankExercise);
  fireEvent.changeText(await screen.findByLabelText('Spațiul 1'), 'altceva');
  fireEvent.changeText(screen.getByLabelText('Spațiul 2'), 'altceva');
  await pressAfterGuard('Verifică');
  await advanceDays(services, 1);

  await restartApp(services, 'exercises/missed');

  expect(await screen.findByLabelText('Spațiul 1')).toHaveDisplayValue('');
});

it('returns to the self-assessment after a restart', async () => {
  const services = await openLastExercise(structuredExercise);
  fireEvent.changeText(await screen.findByLabelText('Răspunsul tău'), 'Ciorna mea');
  await pressAfterGuard('Verifică');

  await restartApp(services, getLessonPath(structuredExercise));

  expect(await screen.findByText('Răspuns model')).toBeOnTheScreen();
});

it('keeps a postponed exercise and its draft for the next session', async () => {
  const services = await openLastExercise(structuredExercise);
  fireEvent.changeText(await screen.findByLabelText('Răspunsul tău'), 'Ciorna mea');
  await pressAfterGuard('Mai târziu');

  await restartApp(services, getLessonPath(structuredExercise));

  expect(await screen.findByDisplayValue('Ciorna mea')).toBeOnTheScreen();
});

it('counts the misses in the summary', async () => {
  await openLastExercise(question);
  await answerQuestion(false);

  await pressAfterGuard('Continuă');

  expect(screen.getByText('1 exercițiu revine mâine')).toBeOnTheScreen();
});

it('leads from the summary to the next lesson', async () => {
  const nextLesson = lessons[lessons.findIndex(({ id }) => id === question.lessonId) + 1]!;
  await openLastExercise(question);
  await answerQuestion(true);
  await pressAfterGuard('Continuă');

  await pressAfterGuard('Deschide lecția');

  expect(await screen.findByRole('heading', { name: nextLesson.title })).toBeOnTheScreen();
});

it('omits the lessons of another syllabus variant from a chapter', async () => {
  const isShared = ({ syllabusVariants }: { syllabusVariants: string[] }) =>
    !syllabusVariants.includes('m1');
  const chapter = getSubjectOutline('mathematics').chapters.find(
    (outline) => outline.lessons.some(isShared) && !outline.lessons.every(isShared),
  )!;
  const expectedCount = chapter.lessons
    .filter(isShared)
    .flatMap(({ exerciseIds }) => exerciseIds).length;

  await renderApp({
    subjects: [{ id: 'mathematics', syllabusVariants: ['m2'] }],
    path: `exercises/chapter/${chapter.id}`,
  });

  expect(await screen.findByText(`1 / ${expectedCount}`)).toBeOnTheScreen();
});

it('loads the exercises on a retry after a failure', async () => {
  jest.mocked(loadSubjectContent).mockRejectedValueOnce(new Error('Chunk failed to load'));
  await renderApp({ subjects, path: getLessonPath(question) });

  await pressAfterGuard('Încearcă din nou');

  expect(await screen.findByText('GRILĂ')).toBeOnTheScreen();
});

it.each([
  ['exercises/missed', 'Nimic de reluat azi'],
  ['exercises/lesson/unknown', 'Nu am găsit pagina'],
  ['exercises/unknown', 'Nu am găsit pagina'],
])('shows at %s the state "%s"', async (path, title) => {
  await renderApp({ subjects, path });

  expect(await screen.findByText(title)).toBeOnTheScreen();
});

describe('a missed queue with an online subject that is not downloaded', () => {
  const onlineExerciseId = getSubjectOutline('philosophy').chapters[0]!.lessons[0]!.exerciseIds[0]!;

  function openMissedQueue(exerciseIds: string[]) {
    const services = createTestServices();
    services.networkMonitor.setIsOnline(false);
    return renderApp({
      services,
      subjects: [...subjects, { id: 'philosophy', syllabusVariants: [] }],
      path: 'exercises/missed',
      seedStore: (dispatch) => {
        for (const exerciseId of exerciseIds) {
          dispatch(recordAttempt({ exerciseId, isCorrect: false, answerText: '' }));
        }
        services.clock.setNowMs(getLocalDayStart(services.clock.getNowMs(), 1));
      },
    });
  }

  it('plays the exercises of the other subjects', async () => {
    await openMissedQueue([onlineExerciseId, question.id]);

    expect(await screen.findByText('1 / 1')).toBeOnTheScreen();
  });

  it('says that it omitted exercises', async () => {
    await openMissedQueue([onlineExerciseId, question.id]);

    expect(await screen.findByText(/Unele exerciții nu s-au încărcat/)).toBeOnTheScreen();
  });

  it('offers a retry when no other exercise is due', async () => {
    await openMissedQueue([onlineExerciseId]);

    expect(await screen.findByRole('button', { name: /din nou|Reîncearcă/ })).toBeOnTheScreen();
  });
});
