import { flushWrites, loadStudyData } from '@/store/persistence/persistenceThunks';
import { saveSubjectChoices, selectChosenSubjects } from '@/store/subjects/chosenSubjects';
import { createTestServices } from '@/test/createTestServices';

import { SessionManager } from './SessionManager';
import { saveStoredOwner } from './storedOwner';

jest.mock('./eraseAccountData', () => ({
  eraseAccountData: jest.requireActual('@/store/persistence/ownerData').eraseOwnerData,
}));

const ACCOUNT = { uid: 'ana', email: 'ana@example.com' };

async function startManager(services) {
  const manager = new SessionManager(services);
  await manager.openSession();
  await manager.getSession().store.dispatch(loadStudyData());
  return manager;
}

async function startGuestWithHistory() {
  const services = createTestServices();
  const manager = await startManager(services);
  const { dispatch } = manager.getSession().store;
  dispatch(saveSubjectChoices([{ id: 'history', syllabusVariants: [] }]));
  await dispatch(flushWrites());
  return { manager, keyValueStore: services.keyValueStore };
}

it.each([0, 1, 2, 3])(
  'keeps the guest’s work when sign-in is killed after %i writes',
  async (writeCount) => {
    const { manager, keyValueStore } = await startGuestWithHistory();
    keyValueStore.remainingWriteCount = writeCount;
    await manager.switchToAccount(ACCOUNT, {}).catch(() => undefined);

    const restartedManager = await startManager(
      createTestServices({ keyValueStore: keyValueStore.clone() }),
    );

    const { store } = restartedManager.getSession();
    expect(selectChosenSubjects(store.getState())).toMatchObject([{ id: 'history' }]);
  },
);

it('finishes an interrupted sign-out at the next start', async () => {
  const { manager, keyValueStore } = await startGuestWithHistory();
  await manager.switchToAccount(ACCOUNT, {});
  keyValueStore.remainingWriteCount = 1;
  await manager.signOut();
  const restartedServices = createTestServices({ keyValueStore: keyValueStore.clone() });

  await startManager(restartedServices);

  expect(keyValueStore.findKeys('ana/')).not.toEqual([]);
  expect(restartedServices.keyValueStore.findKeys('ana/')).toEqual([]);
});

it('finishes the guest merge in progress before close resolves', async () => {
  const { keyValueStore } = await startGuestWithHistory();
  await saveStoredOwner(keyValueStore, { account: ACCOUNT });
  const manager = new SessionManager(createTestServices({ keyValueStore }));
  void manager.openSession();

  await manager.close();

  expect(keyValueStore.findKeys('guest/records/')).toEqual([]);
});

it('opens no session after close', async () => {
  const manager = new SessionManager(createTestServices());
  await manager.close();

  await manager.openSession();

  expect(manager.state.getValue().session).toBeUndefined();
});

it('fails instead of opening as a guest when the stored owner is unreadable', async () => {
  const services = createTestServices();
  services.keyValueStore.unreadableKeys.add('device/owner');
  const manager = new SessionManager(services);

  await manager.openSession();

  expect(manager.state.getValue()).toEqual({ status: 'failed' });
});

it('returns the pending action once', async () => {
  const { manager } = await startGuestWithHistory();
  const action = { id: 'start', argument: 'paper-1' };
  await manager.switchToAccount(ACCOUNT, { action });

  const actions = [manager.takePendingAction('start'), manager.takePendingAction('start')];

  expect(actions).toEqual([action, undefined]);
});

it('drops the pending action when a different account signs in', async () => {
  const { manager } = await startGuestWithHistory();
  await manager.switchToAccount(ACCOUNT, {});

  await manager.switchToAccount(
    { uid: 'dan', email: 'dan@example.com' },
    { action: { id: 'start' } },
  );

  expect(manager.takePendingAction('start')).toBeUndefined();
});
