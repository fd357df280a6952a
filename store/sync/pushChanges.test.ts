import { BackendError } from '@/domain/backend/BackendError';
import { loadCollection } from '@/store/persistence/persistenceThunks';
import { findRecord } from '@/store/records/recordTable';
import { deleteRecord, saveRecord } from '@/store/records/recordThunks';
import { buildScheduleFields } from '@/test/recordBuilders';
import { startTwoDevices, type SyncDevice, syncInOrder } from '@/test/syncDevice';
import { dropNextCommitResponse } from '@/test/syncScenario';

import { retrySync } from './syncThunks';

jest.useFakeTimers();

let phone: SyncDevice;
let tablet: SyncDevice;

beforeEach(async () => {
  ({ phone, tablet } = await startTwoDevices());
});

function rateCard(repetitionCount: number) {
  phone.store.dispatch(saveRecord('cardSchedules', buildScheduleFields({ repetitionCount })));
}

function runBeforeNextCommit(runAction: () => unknown) {
  const { remoteStore } = phone.services;
  const commitRevision = remoteStore.commitRevision.bind(remoteStore);
  jest.spyOn(remoteStore, 'commitRevision').mockImplementationOnce(async (commit) => {
    await runAction();
    await commitRevision(commit);
  });
}

it('clears isDirty on an uploaded record, also after a restart', async () => {
  rateCard(1);

  await phone.runSync();
  await phone.restart();

  expect(await phone.loadRecords('cardSchedules')).toMatchObject([{ isDirty: false }]);
});

it('keeps a card queued when it is rated during its own upload', async () => {
  rateCard(1);
  runBeforeNextCommit(() => rateCard(2));

  await phone.runSync();
  await phone.restart();

  expect(await phone.loadRecords('cardSchedules')).toMatchObject([
    { repetitionCount: 2, isDirty: true },
  ]);
});

it('pulls and retries when another device commits first', async () => {
  phone.savePack('phone');
  tablet.savePack('tablet');
  runBeforeNextCommit(() => tablet.runSync());

  expect(await phone.runSync()).toBe('synced');
  expect(await phone.loadRecords('packs')).toMatchObject([{ isDirty: false }, { isDirty: false }]);
});

it('does not upload again after a dropped response', async () => {
  rateCard(1);
  const commitSpy = dropNextCommitResponse(phone.services.remoteStore);

  await syncInOrder(phone, phone);

  expect(commitSpy).toHaveBeenCalledTimes(1);
  expect(await phone.countPendingChanges()).toBe(0);
});

it('takes the remote version when an edit to an unloaded record is older', async () => {
  tablet.savePack('pack');
  await syncInOrder(tablet, phone);
  await phone.restart();
  const [card] = await tablet.loadRecords('cards');
  phone.store.dispatch(saveRecord('cards', { ...card!, front: 'Older edit' }));

  expect(await phone.runSync()).toBe('synced');
  expect(await phone.loadRecords('cards')).toEqual([card]);
});

it('sends nothing while another account is signed in', async () => {
  rateCard(1);
  phone.services.auth.setUserId('dan');

  expect(await phone.runSync()).toBe('unauthenticated');
  expect(await phone.countPendingChanges()).toBe(1);
});

describe('a refused record', () => {
  beforeEach(async () => {
    phone.services.remoteStore.invalidPaths.add('users/ana/cards/pack-card-3');
    phone.savePack('pack', 10);
    await syncInOrder(phone, tablet);
  });

  it('blocks no other record', async () => {
    expect(await tablet.loadRecords('cards')).toHaveLength(9);
  });

  it('stays queued, with the status refused', async () => {
    expect(await phone.runSync()).toBe('refused');
    expect(await phone.countPendingChanges()).toBe(1);
  });

  it('is left out of later commits', async () => {
    const commitSpy = jest.spyOn(phone.services.remoteStore, 'commitRevision');
    rateCard(1);

    await phone.runSync();

    expect(commitSpy).toHaveBeenCalledTimes(1);
  });

  it('is sent again on retrySync', async () => {
    phone.services.remoteStore.invalidPaths.clear();

    await phone.store.dispatch(retrySync());

    expect(await phone.countPendingChanges()).toBe(0);
  });
});

describe('an imported pack', () => {
  it('uploads no card before the pack is saved', async () => {
    phone.saveCards('pack', 30);

    await phone.runSync();

    expect(phone.services.remoteStore.writeCount).toBe(0);
  });

  describe('whose upload was interrupted', () => {
    beforeEach(async () => {
      runBeforeNextCommit(() => undefined);
      jest
        .mocked(phone.services.remoteStore.commitRevision)
        .mockRejectedValueOnce(new BackendError('offline'));
      phone.savePack('pack', 500);
      await syncInOrder(phone, tablet);
    });

    it('is absent on another device', async () => {
      expect(await tablet.loadRecords('packs')).toEqual([]);
    });

    it('arrives whole on a device that pruned orphan partitions meanwhile', async () => {
      await tablet.restart();
      await tablet.store.dispatch((_dispatch, _getState, { recordRepository }) =>
        recordRepository.prunePartitions('cards', []),
      );

      await syncInOrder(phone, tablet);

      expect(await tablet.loadRecords('cards')).toHaveLength(500);
    });
  });
});

describe('an unloaded collection', () => {
  beforeEach(async () => {
    phone.savePack('synced');
    phone.savePack('edited');
    await phone.runSync();
    await phone.restart();
    await phone.store.dispatch(loadCollection('cards', 'edited'));
    phone.store.dispatch(deleteRecord('cards', 'edited-card-0'));
    await phone.restart();
  });

  it('has its dirty records uploaded after a restart', async () => {
    await syncInOrder(phone, tablet);

    expect(await tablet.loadRecords('cards')).toMatchObject([{ packId: 'synced' }]);
  });

  it('has only its unsynced shards read', async () => {
    const readSpy = jest.spyOn(phone.services.keyValueStore, 'getMany');

    await phone.runSync();

    const cardKeys = readSpy.mock.calls.flat(2).filter((key) => key.includes('/cards/'));
    expect(cardKeys).toEqual([expect.stringContaining('/cards/edited/')]);
  });

  it('stays out of the Redux state when it is uploaded', async () => {
    await phone.runSync();

    expect(findRecord(phone.store.getState().records.cards, 'edited-card-0')).toBeUndefined();
  });
});
