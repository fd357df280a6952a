import {
  buildCard,
  buildCards,
  buildChapter,
  buildExercises,
  buildFigure,
  buildSubject,
  buildTrueFalse,
} from '@/test/contentSourceBuilders';

import { checkSubjects } from './checkSubjects';

const FIGURE_MARKDOWN = '![Celula](figures/cell.svg)';

const checkWithChapter = (overrides) =>
  checkSubjects([buildSubject({ chapters: [buildChapter(overrides)] })], {});
const addExercise = (overrides) => ({
  exercises: [...buildExercises(), buildTrueFalse(overrides)],
});

describe('checkSubjects', () => {
  it('accepts an empty subject that has no minimums', () => {
    expect(checkSubjects([buildSubject({ chapters: [] })], {})).toEqual([]);
  });

  it('accepts a figure that only a prompt shows', () => {
    const overrides = { ...addExercise({ prompt: FIGURE_MARKDOWN }), figures: [buildFigure()] };

    expect(checkWithChapter(overrides)).toEqual([]);
  });

  it.each([
    ['duplicate id', addExercise({ id: 'cell' })],
    ['duplicate prompt', addExercise({ prompt: 'Întrebarea  1' })],
    ['duplicate card front', { cards: [...buildCards(), buildCard({ front: 'Fața 1' })] }],
    [
      'duplicate figure name',
      { summary: FIGURE_MARKDOWN, figures: [buildFigure(), buildFigure()] },
    ],
    ['figures/cell.svg does not exist', { summary: FIGURE_MARKDOWN }],
    ['no text shows this figure', { figures: [buildFigure()] }],
    [
      'difficulty 2 or 3',
      { exercises: buildExercises().map((item) => ({ ...item, difficulty: 1 })) },
    ],
  ])('reports "%s"', (expectedMessage, overrides) => {
    expect(checkWithChapter(overrides)).toMatchObject([
      { message: expect.stringContaining(expectedMessage) },
    ]);
  });

  it('rejects an id that another subject uses', () => {
    const failures = checkSubjects([buildSubject(), buildSubject({ id: 'chemistry' })], {});

    expect(failures.map((failure) => failure.message)).toContain(
      'duplicate id, first used in chapter.yaml [chapter-cell]',
    );
  });

  it('reports each count below the minimums of the subject', () => {
    const minimumsBySubject = { biology: { chapterCount: 2, lessonCount: 3, figureCount: 1 } };

    const failures = checkSubjects([buildSubject()], minimumsBySubject);

    expect(failures.map((failure) => failure.message)).toEqual([
      'chapter count must be at least 2, received 1',
      'lesson count must be at least 3, received 1',
      'figure count must be at least 1, received 0',
    ]);
  });
});
