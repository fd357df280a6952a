import { screen } from '@testing-library/react-native';

import { listWorkExerciseIds } from '@/domain/works/workParts';
import { WORK_OUTLINES } from '@/generated/works';
import { recordAttempt } from '@/store/exercises/attempts';
import { updateDraft } from '@/store/exercises/drafts';
import { pressAfterGuard } from '@/test/pressAfterGuard';
import { pressButton, renderApp } from '@/test/renderApp';

const [work] = WORK_OUTLINES;
const [exerciseId] = listWorkExerciseIds(work, 'workEssay');

function renderEssay({ answerTexts, draftText = '' }) {
  return renderApp({
    subjects: [{ id: 'romanian', syllabusVariants: ['real'] }],
    path: `exercises/workEssay/${work.id}`,
    seedStore: (dispatch) => {
      for (const answerText of answerTexts) {
        dispatch(recordAttempt({ exerciseId, answerText, isCorrect: false, awardedPoints: 18 }));
      }
      dispatch(updateDraft(exerciseId, { text: draftText }));
    },
  });
}

it('offers no earlier answers before the first attempt', async () => {
  await renderEssay({ answerTexts: [] });
  await screen.findByLabelText('Răspunsul tău');

  expect(screen.queryByText('Ce ai scris înainte')).toBeNull();
});

it('lists the graded answers, newest first', async () => {
  await renderEssay({ answerTexts: ['Eseul de luni', 'Eseul de marți'] });

  await pressAfterGuard(/Ce ai scris înainte/);

  const [firstAnswer, secondAnswer] = await screen.findAllByText(/^Eseul de /);
  expect(firstAnswer).toHaveTextContent('Eseul de marți');
  expect(secondAnswer).toHaveTextContent('Eseul de luni');
});

it('copies an earlier answer into the empty draft', async () => {
  await renderEssay({ answerTexts: ['Eseul de luni'] });

  await pressAfterGuard(/Ce ai scris înainte/);
  await pressButton('Pornește de la acest text');

  expect(screen.getByLabelText('Răspunsul tău')).toHaveDisplayValue('Eseul de luni');
});

it('does not offer to replace a draft that has text', async () => {
  await renderEssay({ answerTexts: ['Eseul de luni'], draftText: 'Ciorna de azi' });

  await pressAfterGuard(/Ce ai scris înainte/);
  await screen.findByText('Eseul de luni');

  expect(screen.queryByText('Pornește de la acest text')).toBeNull();
});

it('describes an attempt without text as written on paper', async () => {
  await renderEssay({ answerTexts: [''] });

  await pressAfterGuard(/Ce ai scris înainte/);

  expect(await screen.findByText('Ai lucrat pe hârtie.')).toBeOnTheScreen();
});
