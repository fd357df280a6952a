import { fireEvent, screen } from '@testing-library/react-native';

import { findLessonOfExercise } from '@/services/content/contentIndex';
import { recordAttempt } from '@/store/exercises/attempts';
import { pressAfterGuard } from '@/test/pressAfterGuard';
import { renderApp } from '@/test/renderApp';

/** Opens an exercise with one number blank, and returns its field. */
async function openNumberBlank(exerciseId: string) {
  const { subject, lesson } = findLessonOfExercise(exerciseId)!;
  await renderApp({
    subjects: [{ id: subject.id, syllabusVariants: [] }],
    path: `exercises/lesson/${lesson.id}`,
    seedStore: (dispatch) =>
      lesson.exerciseIds
        .filter((id) => id !== exerciseId)
        .forEach((id) =>
          dispatch(recordAttempt({ exerciseId: id, isCorrect: true, answerText: '' })),
        ),
  });
  return screen.findByLabelText('Răspunsul tău');
}

it('shows no symbol row in History', async () => {
  await openNumberBlank('hist-democracy-07');

  expect(screen.queryByRole('button', { name: 'Radical' })).not.toBeOnTheScreen();
});

it('asks for digits when a number in History is typed in words', async () => {
  fireEvent.changeText(await openNumberBlank('hist-democracy-07'), 'patruzeci');

  await pressAfterGuard('Verifică');

  expect(screen.getByText('Scrie doar numărul, cu cifre.')).toBeOnTheScreen();
});

it('shows the symbol row in Mathematics', async () => {
  await openNumberBlank('math-vectors-07');

  expect(screen.getByRole('button', { name: 'Radical' })).toBeOnTheScreen();
});
