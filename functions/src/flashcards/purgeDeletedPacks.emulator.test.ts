import { millisecondsInDay } from 'date-fns/constants';

import { createTestServerServices } from '@/test/emulator/testServer';

import { purgeDeletedPacks } from './purgeDeletedPacks';

/** Stores a deleted and a live pack, runs the job `dayCount` days later, and returns their user. */
async function runJobAfter(dayCount: number) {
  const services = createTestServerServices();
  const user = services.firestore.doc('users/ana');
  const batch = services.firestore
    .batch()
    .set(user.collection('packs').doc('deleted'), { title: 'Formule', deletedAt: 1 })
    .set(user.collection('packs').doc('kept'), { title: 'Ani' });
  for (const packId of ['deleted', 'kept']) {
    batch.set(user.collection('cards').doc(packId), { packId });
    batch.set(user.collection('cardSchedules').doc(packId), { packId });
  }
  await batch.commit();

  services.clock.setNowMs(Date.now() + dayCount * millisecondsInDay);
  await purgeDeletedPacks.runJob(services);
  return user;
}

it.each(['cards', 'cardSchedules'])('deletes only the %s of the deleted pack', async (name) => {
  const user = await runJobAfter(31);

  const { docs } = await user.collection(name).get();
  expect(docs.map(({ id }) => id)).toEqual(['kept']);
});

it('keeps the cards of a recent delete, whatever its deletedAt', async () => {
  const user = await runJobAfter(29);

  expect((await user.collection('cards').get()).size).toBe(2);
});

it('leaves a tombstone without a title', async () => {
  const user = await runJobAfter(31);

  const pack = await user.collection('packs').doc('deleted').get();
  expect(pack.data()).toEqual({ title: '', deletedAt: 0 });
});
