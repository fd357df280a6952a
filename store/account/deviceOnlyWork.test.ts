import { SUBMIT_COMPETITION_ANSWERS } from '@/domain/competition/competitionContracts';
import { saveRecord } from '@/store/records/recordThunks';
import { enqueueRequest } from '@/store/sync/requestQueue';
import { startTestStore } from '@/test/startTestStore';

import { selectDeviceOnlyWorkKinds } from './deviceOnlyWork';

const NOW_MS = Date.parse('2027-02-17T12:00:00+02:00');
const WEEK_ID = '2027-W07';
const ANSWERS = { 'question-1': 'Ion' };

function saveCorrectionDraft(fields) {
  return saveRecord('correctionDrafts', {
    id: 'correction',
    exerciseId: 'exercise',
    simulationAttemptId: null,
    typedText: '',
    finalAnswer: '',
    pages: [],
    isSubmitting: false,
    ...fields,
  });
}

function saveTutorDraft(fields) {
  return saveRecord('tutorDrafts', {
    id: 'correction',
    text: '',
    unansweredQuestion: null,
    ...fields,
  });
}

function saveCardGeneration(fields) {
  return saveRecord('cardGenerations', { id: 'lesson', notes: null, draftCards: [], ...fields });
}

function saveCompetitionDraft(fields) {
  return saveRecord('competitionDrafts', {
    id: WEEK_ID,
    answers: ANSWERS,
    questionIndex: 0,
    nickname: 'Ana',
    ...fields,
  });
}

async function listKindsAfter(...actions) {
  const store = await startTestStore();
  actions.forEach((action) => store.dispatch(action));
  return selectDeviceOnlyWorkKinds(store.getState(), NOW_MS);
}

it.each([
  [
    'a photographed page',
    'correctionPhotos',
    saveCorrectionDraft({ pages: [{ id: 'page', status: 'transcribed', transcript: 'Eseu' }] }),
  ],
  ['a typed question', 'tutorQuestions', saveTutorDraft({ text: 'De ce?' })],
  [
    'a question without a reply',
    'tutorQuestions',
    saveTutorDraft({ unansweredQuestion: { messageId: 'message', text: 'De ce?' } }),
  ],
  ['pasted notes', 'generationNotes', saveCardGeneration({ notes: 'Marea Unire' })],
  [
    'an unsaved generated card',
    'generatedCards',
    saveCardGeneration({
      draftCards: [{ id: 'card', front: 'Marea Unire', back: '1918', isAccepted: true }],
    }),
  ],
  ['an answer of the open week', 'competitionAnswers', saveCompetitionDraft()],
])('reports %s as %s', async (_description, expectedKind, action) => {
  expect(await listKindsAfter(action)).toEqual([expectedKind]);
});

it.each([
  ['a typed answer, which its exercise also holds', saveCorrectionDraft({ typedText: 'Eseu' })],
  ['a blank question', saveTutorDraft({ text: ' ' })],
  ['blank notes', saveCardGeneration({ notes: ' ' })],
  ['a competition draft without answers', saveCompetitionDraft({ answers: {} })],
  ['the answers of a closed week', saveCompetitionDraft({ id: '2027-W06' })],
])('omits %s', async (_description, action) => {
  expect(await listKindsAfter(action)).toEqual([]);
});

it('omits submitted competition answers', async () => {
  const input = { weekId: WEEK_ID, nickname: 'Ana', answers: ANSWERS };
  const submission = enqueueRequest(SUBMIT_COMPETITION_ANSWERS, WEEK_ID, input);

  expect(await listKindsAfter(saveCompetitionDraft(), submission)).toEqual([]);
});
