import {
  buildCard,
  buildCards,
  buildChapter,
  buildExercises,
  buildFigure,
  buildSubject,
  buildTrueFalse,
} from '@/test/contentSourceBuilders';

import { checkSubject } from './checkSubject';

const FIGURE_MARKDOWN = '![Celula](figures/cell.svg)';

const checkWithChapter = (overrides) =>
  checkSubject(buildSubject({ chapters: [buildChapter(overrides)] }), {});
const addExercise = (overrides) => ({
  exercises: [...buildExercises(), buildTrueFalse(overrides)],
});

describe('checkSubject', () => {
  it('accepts an empty subject that has no minimums', () => {
    expect(checkSubject(buildSubject({ chapters: [] }), {})).toEqual([]);
  });

  it('accepts a figure that only a prompt shows', () => {
    const overrides = { ...addExercise({ prompt: FIGURE_MARKDOWN }), figures: [buildFigure()] };

    expect(checkWithChapter(overrides)).toEqual([]);
  });

  it.each([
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

  it('reports each count below the minimums of the subject', () => {
    const minimumsBySubject = { biology: { chapterCount: 2, lessonCount: 3, figureCount: 1 } };

    const failures = checkSubject(buildSubject(), minimumsBySubject);

    expect(failures.map((failure) => failure.message)).toEqual([
      'chapter count must be at least 2, received 1',
      'lesson count must be at least 3, received 1',
      'figure count must be at least 1, received 0',
    ]);
  });
});
