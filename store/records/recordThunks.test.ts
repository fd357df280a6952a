import { MAX_ANSWER_LENGTH } from '@/domain/records/draftSchema';
import { createTestServices, TEST_NOW_MS } from '@/test/createTestServices';
import { buildDraftFields, buildScheduleFields } from '@/test/recordBuilders';
import { startTestStore } from '@/test/startTestStore';

import { selectRecord, selectRecords } from './recordSelectors';
import { findRecord } from './recordTable';
import { deleteRecord, saveRecord, saveRecords } from './recordThunks';

const DRAFT = buildDraftFields();

let services;
let store;

beforeEach(async () => {
  services = createTestServices();
  store = await startTestStore(services);
  store.dispatch(saveRecord('drafts', DRAFT));
});

function getDraft(id = DRAFT.id) {
  return selectRecord(store.getState(), 'drafts', id);
}

describe('saveRecord', () => {
  it('adds updatedAt and isDirty', () => {
    expect(getDraft()).toEqual({ ...DRAFT, updatedAt: TEST_NOW_MS, isDirty: true });
  });

  it('increases updatedAt when the clock is set back', () => {
    services.clock.setNowMs(TEST_NOW_MS - 60_000);

    store.dispatch(saveRecord('drafts', { ...DRAFT, text: 'Nucleul' }));

    expect(getDraft()).toMatchObject({ text: 'Nucleul', updatedAt: TEST_NOW_MS + 1 });
  });

  it('throws on invalid fields and keeps the previous version', () => {
    const text = 'a'.repeat(MAX_ANSWER_LENGTH + 1);

    expect(() => store.dispatch(saveRecord('drafts', { ...DRAFT, text }))).toThrow('text');
    expect(getDraft()).toMatchObject(DRAFT);
  });

  it.each(['__proto__', 'constructor', 'map/județ:Brașov'])('accepts the id %s', (id) => {
    store.dispatch(saveRecord('drafts', { ...DRAFT, id }));

    expect(getDraft(id)).toMatchObject({ id });
  });

  it('restores a deleted record', () => {
    store.dispatch(deleteRecord('drafts', DRAFT.id));

    store.dispatch(saveRecord('drafts', DRAFT));

    expect(getDraft()).toMatchObject(DRAFT);
  });
});

describe('saveRecords', () => {
  it('keeps the last of two items with one id', () => {
    store.dispatch(saveRecords('drafts', [DRAFT, { ...DRAFT, text: 'Nucleul' }]));

    expect(getDraft().text).toBe('Nucleul');
  });
});

describe('deleteRecord', () => {
  it('hides the record from both selectors', () => {
    store.dispatch(deleteRecord('drafts', DRAFT.id));

    expect(getDraft()).toBeUndefined();
    expect(selectRecords(store.getState(), 'drafts')).toEqual([]);
  });

  it('leaves a dirty tombstone', () => {
    store.dispatch(deleteRecord('drafts', DRAFT.id));

    expect(findRecord(store.getState().records.drafts, DRAFT.id)).toMatchObject({
      deletedAt: TEST_NOW_MS,
      isDirty: true,
    });
  });
});

describe('selectRecords', () => {
  it('returns the same array when another collection changes', () => {
    const drafts = selectRecords(store.getState(), 'drafts');

    store.dispatch(saveRecord('cardSchedules', buildScheduleFields()));

    expect(selectRecords(store.getState(), 'drafts')).toBe(drafts);
  });
});
