import { createTestServerServices } from '@/test/emulator/testServer';

import { fetchReports, formatReport } from './fetchReports';

const REPORT = {
  contentType: 'lesson',
  contentId: 'bio-cell',
  reason: 'typo',
  comment: '',
  reportedAt: 0,
};

it("lists every student's reports, the newest first", async () => {
  const { firestore } = createTestServerServices();
  const newerReport = { ...REPORT, reportedAt: 1 };
  await firestore.doc('users/ana/mistakeReports/older').set({ ...REPORT, writerId: 'phone' });
  await firestore.doc('users/dan/mistakeReports/newer').set(newerReport);

  expect(await fetchReports(firestore)).toEqual([newerReport, REPORT]);
});

it('omits a tombstone', async () => {
  const { firestore } = createTestServerServices();
  await firestore.doc('users/ana/mistakeReports/deleted').set({ ...REPORT, deletedAt: 1 });

  expect(await fetchReports(firestore)).toEqual([]);
});

it('formats a comment with control characters as one field', () => {
  const line = formatReport({ ...REPORT, comment: 'unu\r\ndoi\ttrei\u001B' });

  expect(line).toBe('1970-01-01T00:00:00.000Z\tlesson\tbio-cell\ttypo\tunu doi trei ');
});
