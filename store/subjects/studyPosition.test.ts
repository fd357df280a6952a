import { startTestStore } from '@/test/startTestStore';

import { saveStudyPosition, selectStudyPosition } from './studyPosition';

it('returns the position that was saved last', async () => {
  const store = await startTestStore();
  const position = { activity: 'exercises', chapterId: 'chapter-2', lessonId: null };
  store.dispatch(saveStudyPosition({ activity: 'lesson', chapterId: 'chapter-1', lessonId: 'a' }));

  store.dispatch(saveStudyPosition(position));

  expect(selectStudyPosition(store.getState())).toMatchObject(position);
});
