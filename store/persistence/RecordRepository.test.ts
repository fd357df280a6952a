import { z } from 'zod';

import { baseRecordSchema } from '@/domain/records/baseRecordSchema';
import { createTestServices } from '@/test/createTestServices';

import { RecordRepository } from './RecordRepository';

const cardSchema = baseRecordSchema.extend({ packId: z.string(), front: z.string() });

jest.useFakeTimers();

let services;
let repository;

function createRepository() {
  return new RecordRepository({
    ...services,
    ownerId: 'guest',
    collections: { cards: { schema: cardSchema, partitionField: 'packId' } },
    onSaveStatusChange: jest.fn(),
    onDamage: jest.fn(),
  });
}

function savePack(packId, cardCount) {
  const records = Array.from({ length: cardCount }, (_, index) => ({
    id: `${packId}-${index}`,
    packId,
    front: 'a'.repeat(20_000),
    updatedAt: 1,
    isDirty: true,
  }));
  repository.saveBatches([{ collection: 'cards', records }]);
  return repository.flushWrites();
}

beforeEach(async () => {
  services = createTestServices();
  repository = createRepository();
  await savePack('pack', 2);
});

describe('saveBatches', () => {
  it('refuses a record that is too long to read back', () => {
    const card = { id: 'card', packId: 'pack', front: 'a'.repeat(400_000) };

    expect(() => repository.saveBatches([{ collection: 'cards', records: [card] }])).toThrow(
      RangeError,
    );
  });
});

describe('loadBatches', () => {
  beforeEach(() => savePack('pack/2', 3));

  it('reads only the values of the given partition', async () => {
    const [otherPackKey] = services.keyValueStore.findKeys('/pack%2F2/');
    services.keyValueStore.unreadableKeys.add(otherPackKey);

    const [batch] = await createRepository().loadBatches(['cards'], 'pack');

    expect(batch.records).toHaveLength(2);
  });

  it('returns every partition without a partitionId', async () => {
    const [batch] = await createRepository().loadBatches(['cards']);

    expect(batch.records).toHaveLength(5);
  });
});

describe('prunePartitions', () => {
  let valuesBeforeImport;

  beforeEach(async () => {
    valuesBeforeImport = new Map(services.keyValueStore.values);
    services.keyValueStore.capacityBytes = 200_000;
    await expect(savePack('imported', 50)).rejects.toThrow('full');
  });

  it('erases a partial bulk write and cancels its retry', async () => {
    await repository.prunePartitions('cards', ['pack']);
    await repository.flushWrites();

    expect(services.keyValueStore.values).toEqual(valuesBeforeImport);
  });

  it('erases a partial bulk write after a restart', async () => {
    await createRepository().prunePartitions('cards', ['pack']);

    expect(services.keyValueStore.values).toEqual(valuesBeforeImport);
  });
});
