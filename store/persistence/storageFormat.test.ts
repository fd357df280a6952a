import { selectRecords } from '@/store/records/recordSelectors';
import { createTestServices } from '@/test/createTestServices';
import { MemoryKeyValueStore } from '@/test/memoryKeyValueStore';
import { startTestStore } from '@/test/startTestStore';

// Never edit this fixture: it is what installed apps have stored, with a tombstone and a journal
// entry. If a test here fails, make the schema change backward compatible.
import formatVersion1 from './fixtures/formatVersion1.json';
import { loadCollection } from './persistenceThunks';

it.each([
  ['profile', [{ language: 'en', themePreference: 'dark', newCardsPerDay: 30 }]],
  ['chosenSubjects', [{ id: 'mathematics', syllabusVariants: ['m1'] }]],
  ['lessonProgress', [{ id: 'lesson-1', isCovered: true }]],
  ['studyPositions', [{ activity: 'lesson', chapterId: 'chapter-1', lessonId: 'lesson-1' }]],
  ['drafts', [{ text: 'Rația este „2”.', finalAnswer: '2√3' }]],
  ['cardSchedules', [{ id: 'card-1', ease: 2.5, intervalDays: 10 }]],
  ['attempts', [{ exerciseId: 'exercise-1' }, { exerciseId: 'exercise-1' }]],
  ['exerciseProgress', [{ attemptCount: 2, missedQueueEntry: { streak: 1 } }]],
])('opens %s stored in format version 1', async (collection, expected) => {
  const keyValueStore = new MemoryKeyValueStore(Object.entries(formatVersion1));
  const store = await startTestStore(createTestServices({ keyValueStore }));

  await store.dispatch(loadCollection(collection));

  expect(selectRecords(store.getState(), collection)).toMatchObject(expected);
});
