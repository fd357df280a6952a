import {
  buildChapter,
  buildFigure,
  buildList,
  buildMultipleChoice,
  buildStructured,
  buildSvg,
  buildTrueFalse,
} from '@/test/contentSourceBuilders';

import { formatWorksheet } from './formatWorksheet';

const formatExercise = (exercise) =>
  formatWorksheet({
    ...buildChapter({ exercises: [exercise] }).exercises,
    groupName: 'biology',
    figures: [buildFigure()],
  });

describe('formatWorksheet', () => {
  it('shows no typed key, feedback or explanation', () => {
    const exerciseFile = { ...buildChapter().exercises, groupName: 'biology', figures: [] };

    expect(formatWorksheet(exerciseFile)).not.toMatch(/citoplasmă|Greșeală|Explicație/);
  });

  it('is the same for a true and a false statement', () => {
    expect(formatExercise(buildTrueFalse({ answer: true }))).toBe(
      formatExercise(buildTrueFalse({ answer: false })),
    );
  });

  it('distributes the answers over every letter', () => {
    const worksheets = buildList(40, (index) =>
      formatExercise(buildMultipleChoice({ id: `cell-${index}` })),
    );

    const letters = worksheets.map((worksheet) => /^(.)\) nucleu$/m.exec(worksheet)[1]);

    expect(new Set(letters)).toEqual(new Set('ABCD'));
  });

  it('ends a calculation with the kind and unit of its field', () => {
    const finalAnswer = { kind: 'number', value: '42', unit: 'm/s' };

    expect(formatExercise(buildStructured({ finalAnswer }))).toMatch(
      /\nÎntrebare\nFields: number, in m\/s\n$/,
    );
  });

  it('omits a structured item without a final answer', () => {
    expect(formatExercise(buildStructured())).not.toContain('cell-01');
  });

  it('includes the source of a figure that the prompt shows', () => {
    const exercise = buildTrueFalse({ prompt: '![Celula](figures/cell.svg)' });

    expect(formatExercise(exercise)).toContain(buildSvg());
  });
});
