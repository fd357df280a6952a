import { dailyPlanSchema } from './dailyPlanSchema';

it('parses a plan that was stored without repetition counts', () => {
  const storedPlan = {
    id: 'today',
    updatedAt: 1,
    isDirty: false,
    inputKey: '[]',
    newCardCount: 0,
    readingLessonIds: ['bio-cell'],
    practiceLessonIds: [],
    revisionChapterId: null,
  };

  expect(dailyPlanSchema.parse(storedPlan)).toMatchObject(storedPlan);
});
