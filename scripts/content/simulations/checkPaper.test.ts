import { buildStructured } from '@/test/contentSourceBuilders';

import { checkPaper } from './checkPaper';

const LESSON_INDEX = new Map([
  ['math-shared', { subjectId: 'mathematics', syllabusVariants: [] }],
  ['math-m1-only', { subjectId: 'mathematics', syllabusVariants: ['m1'] }],
]);

function buildItems() {
  return Array.from({ length: 18 }, (_item, index) =>
    buildStructured({
      lessonId: 'math-shared',
      points: 5,
      rubric: [{ requirement: 'Calcul', maxPoints: 5 }],
      finalAnswer: index < 12 ? { kind: 'number', value: '4' } : undefined,
    }),
  );
}

function listMessages(items) {
  const paper = {
    id: 'm2-01',
    filePath: 'm2-01.yaml',
    track: 'm2',
    sections: [{ groups: [{ items }] }],
  };
  return checkPaper(paper, LESSON_INDEX).map(({ message }) => message);
}

it('accepts a paper with the official structure', () => {
  expect(listMessages(buildItems())).toEqual([]);
});

it('rejects a paper with a missing item', () => {
  expect(listMessages(buildItems().slice(0, 17))).toEqual([
    expect.stringContaining('item points must be'),
  ]);
});

it('rejects an M1 lesson in an M2 paper', () => {
  const [firstItem, ...otherItems] = buildItems();

  const messages = listMessages([{ ...firstItem, lessonId: 'math-m1-only' }, ...otherItems]);

  expect(messages).toEqual([expect.stringContaining('lessonId math-m1-only is not')]);
});
