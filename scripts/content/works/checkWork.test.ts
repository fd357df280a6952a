import { buildList, buildMultipleChoice, buildStructured } from '@/test/contentSourceBuilders';

import { checkWork } from './checkWork';

const LESSON_ID = 'ro-symbolism';
const LESSON_INDEX = new Map([[LESSON_ID, { subjectId: 'romanian', syllabusVariants: [] }]]);

function buildTextFile(wordCount) {
  return { filePath: 'text.md', body: 'cuvânt '.repeat(wordCount).trim() };
}

function listMessages(overrides) {
  const items = [
    ...buildList(10, () => buildMultipleChoice({ lessonId: LESSON_ID })),
    buildStructured({ lessonId: LESSON_ID, modelAnswer: buildTextFile(450).body }),
  ];
  const work = {
    header: { isPublicDomain: false, fullTextLinks: [] },
    studyText: buildTextFile(10),
    essayPlan: buildTextFile(10),
    commentaryScript: buildTextFile(700),
    exercises: { filePath: 'exercises.yaml', items },
    ...overrides,
  };
  return checkWork(work, LESSON_INDEX).map(({ message }) => message);
}

it('accepts a complete work', () => {
  expect(listMessages({})).toEqual([]);
});

it('rejects a link to the text of a protected work', () => {
  const header = { isPublicDomain: false, fullTextLinks: [{ url: 'https://example.org' }] };

  expect(listMessages({ header })).toEqual([
    'link count of a protected work must be 0, received 1',
  ]);
});

it('rejects a commentary script shorter than four minutes', () => {
  expect(listMessages({ commentaryScript: buildTextFile(300) })).toEqual([
    'word count must be at least 560, received 300',
  ]);
});
