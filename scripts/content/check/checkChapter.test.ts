import {
  buildCard,
  buildCards,
  buildChapter,
  buildExercises,
  buildFigure,
  buildLesson,
  buildLessonBody,
  buildTrueFalse,
} from '@/test/contentSourceBuilders';

import { checkChapter } from './checkChapter';

const getMessages = (overrides) =>
  checkChapter(buildChapter(overrides), 'biology').map((failure) => failure.message);
const overrideLesson = (overrides) => ({ lessons: [buildLesson(overrides)] });
const addCard = (overrides) => ({ cards: [...buildCards(), buildCard(overrides)] });
const omitTypes = (...types) => ({
  exercises: buildExercises().filter(({ type }) => !types.includes(type)),
});

describe('checkChapter', () => {
  it.each([
    ['a lesson of 500 words', overrideLesson({ body: buildLessonBody(500) })],
    ['a lesson of 900 words', overrideLesson({ body: buildLessonBody(900) })],
    ['a card back of 30 words', addCard({ back: 'cuvânt '.repeat(30) })],
    ['a variant of the subject', { syllabusVariants: ['anatomy'] }],
  ])('accepts %s', (_name, overrides) => {
    expect(getMessages(overrides)).toEqual([]);
  });

  it.each([
    ['a lesson of 499 words', overrideLesson({ body: buildLessonBody(499) }), 'at least 500'],
    ['a lesson of 901 words', overrideLesson({ body: buildLessonBody(901) }), 'at most 900'],
    ['a lesson without a warning', overrideLesson({ body: 'cuvânt '.repeat(600) }), 'no WARNING'],
    ['8 multiple-choice items', { exercises: buildExercises().slice(1) }, 'multipleChoice count'],
    ['2 exercises of other types', omitTypes('trueFalse', 'matching'), 'other exercises'],
    ['8 cards', { cards: buildCards().slice(1) }, 'card count'],
    ['no structured item', omitTypes('structured'), 'structured item count'],
    ['a card back of 31 words', addCard({ back: 'cuvânt '.repeat(31) }), 'at most 30'],
    ['a card of an unknown lesson', addCard({ lessonId: 'tissue' }), 'lessonId tissue'],
    ['a chapter variant of another subject', { syllabusVariants: ['m1'] }, 'm1 does not belong'],
    ['such a lesson variant', overrideLesson({ syllabusVariants: ['m1'] }), 'm1 does not belong'],
    ['exclusive variants', { syllabusVariants: ['anatomy', 'plant-animal'] }, 'no student follows'],
    ['a title with a missing glyph', { title: 'ADN → ARN' }, 'Poppins has no'],
    ['a title with a formula', overrideLesson({ title: 'Celula $2n$' }), 'plain text'],
    ['invalid Markdown in the summary', { summary: '$x' }, 'unbalanced $'],
    ['an invalid figure', { figures: [buildFigure({ svg: '<svg' })] }, 'invalid XML'],
  ])('rejects %s', (_name, overrides, expectedMessage) => {
    expect(getMessages(overrides)).toEqual([expect.stringContaining(expectedMessage)]);
  });

  it('names the file and the item of every failure', () => {
    const chapter = buildChapter({
      exercises: [...buildExercises(), buildTrueFalse({ id: 'cell-99', lessonId: 'tissue' })],
      ...addCard({ id: 'cell-card-99', front: '$x' }),
    });

    expect(checkChapter(chapter, 'biology')).toMatchObject([
      { filePath: 'exercises.yaml', itemId: 'cell-99' },
      { filePath: 'cards.yaml', itemId: 'cell-card-99' },
    ]);
  });
});
