import { startTestStore } from '@/test/startTestStore';

import { saveSubjectChoices, selectChosenSubjects } from './chosenSubjects';

const BIOLOGY = { id: 'biology', syllabusVariants: [] };
const MATHEMATICS = { id: 'mathematics', syllabusVariants: ['m1'] };

let store;

beforeEach(async () => {
  store = await startTestStore();
  store.dispatch(saveSubjectChoices([BIOLOGY, MATHEMATICS]));
});

it('lists subjects in display order', () => {
  expect(selectChosenSubjects(store.getState())).toMatchObject([MATHEMATICS, BIOLOGY]);
});

it('removes a subject that is no longer chosen', () => {
  store.dispatch(saveSubjectChoices([BIOLOGY]));

  expect(selectChosenSubjects(store.getState())).toMatchObject([BIOLOGY]);
});

it('updates changed syllabus variants', () => {
  store.dispatch(saveSubjectChoices([{ ...MATHEMATICS, syllabusVariants: ['m2'] }]));

  expect(selectChosenSubjects(store.getState())).toMatchObject([{ syllabusVariants: ['m2'] }]);
});

it('does not save unchanged subjects again', () => {
  const subjects = selectChosenSubjects(store.getState());

  store.dispatch(saveSubjectChoices([BIOLOGY, MATHEMATICS]));

  expect(selectChosenSubjects(store.getState())).toBe(subjects);
});
