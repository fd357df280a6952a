import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { Markdown } from '@/components/markdown/Markdown';
import type { Exercise } from '@/domain/exercises/exerciseSchema';
import { MAX_ANSWER_LENGTH } from '@/domain/records/draftSchema';
import {
  FILL_IN_BLANK,
  MATCHING,
  MULTIPLE_CHOICE,
  STRUCTURED,
  TRUE_FALSE,
} from '@/test/exerciseFixtures';
import { pressAfterGuard } from '@/test/pressAfterGuard';

import { ExerciseView } from './ExerciseView';

jest.mock('@/components/markdown/Markdown', () => ({
  Markdown: jest.fn(jest.requireActual('@/components/markdown/Markdown').Markdown),
}));

async function renderExercise(exercise: Exercise) {
  const callbacks = { onResult: jest.fn(), onContinue: jest.fn() };
  render(<ExerciseView exercise={exercise} {...callbacks} />);
  await act(() => jest.runOnlyPendingTimersAsync());
  return callbacks;
}

async function typeText(label: string | RegExp, text: string) {
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

describe('multiple choice', () => {
  it('marks the chosen distractor and the answer', async () => {
    await renderExercise(MULTIPLE_CHOICE);

    await pressAfterGuard(/lizozom/);

    expect(screen.getByRole('button', { name: /lizozom, greșit/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /ribozom, corect/ })).toBeOnTheScreen();
  });

  it('explains the chosen distractor', async () => {
    await renderExercise(MULTIPLE_CHOICE);

    await pressAfterGuard(/lizozom/);

    expect(screen.getByText('Lizozomul digeră.')).toBeOnTheScreen();
    expect(screen.getByText('Explicația')).toBeOnTheScreen();
  });

  it('reports one result for two presses in the same frame', async () => {
    const { onResult } = await renderExercise(MULTIPLE_CHOICE);
    const option = screen.getByRole('button', { name: /ribozom/ });

    act(() => {
      fireEvent.press(option);
      fireEvent.press(option);
    });

    expect(onResult).toHaveBeenCalledTimes(1);
  });

  it('ignores a second tap that lands on the continue button', async () => {
    const { onContinue } = await renderExercise(MULTIPLE_CHOICE);
    await pressAfterGuard(/ribozom/);

    fireEvent.press(screen.getByRole('button', { name: 'Continuă' }));

    expect(onContinue).not.toHaveBeenCalled();
  });
});

it('accepts "Fals" for a false statement', async () => {
  await renderExercise(TRUE_FALSE);

  await pressAfterGuard('Fals');

  expect(screen.getByText('Corect!')).toBeOnTheScreen();
});

describe('blanks', () => {
  it('gives a hint and no result for empty input', async () => {
    const { onResult } = await renderExercise(FILL_IN_BLANK);

    await pressAfterGuard('Verifică');

    expect(screen.getAllByText('Scrie mai întâi un răspuns.')).toHaveLength(2);
    expect(onResult).not.toHaveBeenCalled();
  });

  it('shows the key of a missed blank', async () => {
    await renderExercise(FILL_IN_BLANK);
    await typeText('Spațiul 1', 'sumă');
    await typeText('Spațiul 2', '0,5');

    await pressAfterGuard('Verifică');

    expect(screen.getByText('Răspunsul corect')).toBeOnTheScreen();
    expect(screen.getByText('rație')).toBeOnTheScreen();
  });

  it('shows the key in place of a blank that was left empty', async () => {
    await renderExercise(FILL_IN_BLANK);

    await pressAfterGuard('Nu știu');

    expect(screen.getByText('Răspunsul pentru spațiul 1')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Spațiul 1')).not.toBeOnTheScreen();
  });

  it('counts asking for the key as a miss', async () => {
    const { onResult } = await renderExercise(FILL_IN_BLANK);

    await pressAfterGuard('Nu știu');

    expect(onResult).toHaveBeenCalledWith(expect.objectContaining({ isCorrect: false }));
  });
});

describe('matching', () => {
  async function pressOptions(...names: RegExp[]) {
    for (const name of names) await pressAfterGuard(name);
  }

  it('lets a match change before the check', async () => {
    await renderExercise(MATCHING);
    await pressOptions(/, digestie$/, /, digestie, ales$/);

    await pressOptions(/, sinteză$/, /, digestie$/, /, respirație$/, /Verifică/);

    expect(screen.getByText('Corect!')).toBeOnTheScreen();
  });

  it('shows the right pairs beside the wrong matches', async () => {
    await renderExercise(MATCHING);

    await pressOptions(/, digestie$/, /, sinteză$/, /, respirație$/, /Verifică/);

    expect(screen.getAllByRole('button', { name: /greșit$/ })).toHaveLength(2);
    expect(screen.getAllByRole('button', { name: /corect$/ })).toHaveLength(3);
  });
});

describe('structured', () => {
  it('counts words against the threshold', async () => {
    await renderExercise(STRUCTURED);

    await typeText('Răspunsul tău', 'unu doi');

    expect(screen.getByText('2 cuvinte')).toBeOnTheScreen();
    expect(screen.getByText('3–5 cuvinte')).toBeOnTheScreen();
  });

  it('refuses text past the limit and keeps the earlier text', async () => {
    await renderExercise(STRUCTURED);
    await typeText('Răspunsul tău', 'Început');

    await typeText('Răspunsul tău', 'a'.repeat(MAX_ANSWER_LENGTH + 1));

    expect(screen.getByText(/limita de 20\.000 de caractere/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Început')).toBeOnTheScreen();
  });

  it('zeroes only the requirement whose threshold is unmet', async () => {
    await renderExercise(STRUCTURED);
    await typeText('Răspunsul tău', 'unu doi');
    await pressAfterGuard('Verifică');

    await pressAfterGuard('3 puncte: complet', 'radio');

    expect(screen.getByRole('button', { name: 'Confirmă 3 din 4 puncte' })).toBeEnabled();
  });

  it('scores work on paper by its declared word count', async () => {
    const { onResult } = await renderExercise(STRUCTURED);
    await pressAfterGuard('Am lucrat pe hârtie', 'checkbox');
    await typeText('Câte cuvinte ai scris?', '4');
    await pressAfterGuard('Verifică');
    await pressAfterGuard('3 puncte: complet', 'radio');
    await pressAfterGuard('1 punct', 'radio');

    await pressAfterGuard(/^Confirmă/);

    expect(onResult).toHaveBeenCalledWith({ isCorrect: true, awardedPoints: 4, answerText: '' });
  });

  it('says that a wrong final result made the answer a miss', async () => {
    await renderExercise(STRUCTURED);
    await typeText(/Rezultatul final/, '8');
    await pressAfterGuard('Verifică');
    await pressAfterGuard('3 puncte: complet', 'radio');

    await pressAfterGuard(/^Confirmă/);

    expect(screen.getByText(/Rezultatul final nu este cel corect/)).toBeOnTheScreen();
  });
});

it.each([
  ['Spațiul 1', FILL_IN_BLANK],
  ['Răspunsul tău', STRUCTURED],
])('does not render the prompt again on a keystroke in "%s"', async (label, exercise) => {
  jest.mocked(Markdown).mockClear();
  await renderExercise(exercise);

  await typeText(label, 'a');

  const promptCalls = jest
    .mocked(Markdown)
    .mock.calls.filter(([{ source }]) => source === exercise.prompt);
  expect(promptCalls).toHaveLength(1);
});
