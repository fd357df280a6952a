import { createTestServerServices } from '@/test/emulator/testServer';

import { publishDocuments } from './publishDocuments';

it('publishes exactly the online subjects', async () => {
  const { firestore } = createTestServerServices();

  await publishDocuments(firestore);

  const references = await firestore.collection('onlineContent').listDocuments();
  expect(references.map(({ id }) => id)).toEqual(['economics', 'philosophy']);
});

it('deletes a catalogue entry that the content no longer has', async () => {
  const { firestore } = createTestServerServices();
  const withdrawnEntry = firestore.doc('pastPapers/withdrawn');
  await withdrawnEntry.set({ year: 2019 });

  await publishDocuments(firestore);

  expect((await withdrawnEntry.get()).exists).toBe(false);
});
