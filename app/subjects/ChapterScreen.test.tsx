import { screen } from '@testing-library/react-native';

import { preloadFormulaRenderer } from '@/components/markdown/useFormulaRenderer';
import { findLesson } from '@/services/content/contentIndex';
import { saveRecord } from '@/store/records/recordThunks';
import { pressButton, pressControl, renderApp } from '@/test/renderApp';

const subjects = [{ id: 'mathematics', syllabusVariants: ['m2'] }];
const path = 'chapter/math-chapter-linear-quadratic';

const getLessonTitle = (lessonId) => findLesson(lessonId).lesson.title;

beforeAll(preloadFormulaRenderer);

it('hides a lesson of another syllabus variant', async () => {
  await renderApp({ subjects, path: 'chapter/math-chapter-linear-systems' });

  await screen.findByText(getLessonTitle('math-cramer-rule'));

  expect(screen.queryByText(getLessonTitle('math-rank-compatibility'))).toBeNull();
});

it('continues with the first uncovered lesson', async () => {
  const seedStore = (dispatch) =>
    dispatch(saveRecord('lessonProgress', { id: 'math-linear', isCovered: true }));
  await renderApp({ subjects, path, seedStore });

  await pressButton('Continuă lecțiile');

  const name = getLessonTitle('math-quadratic');
  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
});

it('counts a lesson as covered after returning from it', async () => {
  await renderApp({ subjects, path });

  await pressButton('Începe prima lecție');
  await pressControl('checkbox', 'Am parcurs');
  await pressButton('Înapoi');

  expect(await screen.findByText('1 din 2 lecții parcurse')).toBeOnTheScreen();
});

it.each([
  [/^Exerciții/, 'exerciseIds'],
  [/^Carduri/, 'cardIds'],
])('opens %s with the %s of the chapter', async (name, idField) => {
  const { chapter } = findLesson('math-progressions');
  await renderApp({ subjects, path: `chapter/${chapter.id}` });

  await pressButton(name);

  const itemCount = chapter.lessons.flatMap((lesson) => lesson[idField]).length;
  expect(await screen.findByText(new RegExp(`^[01] / ${itemCount}$`))).toBeOnTheScreen();
});

it('opens the summary with its formulas', async () => {
  await renderApp({ subjects, path });

  await pressButton(/Rezumat/);

  expect(await screen.findByRole('heading', { name: 'Rezumat' })).toBeOnTheScreen();
  expect(await screen.findAllByRole('img')).not.toHaveLength(0);
});

it.each(['chapter/unknown', 'summary/unknown', 'lesson/unknown', 'lesson/math-permutations'])(
  'shows the not-found state for %s',
  async (unknownPath) => {
    await renderApp({ subjects, path: unknownPath });

    expect(await screen.findByText('Nu am găsit pagina')).toBeOnTheScreen();
  },
);
