import type { Firestore } from 'firebase-admin/firestore';
import type { z } from 'zod';

import { mistakeReportSchema } from '@/domain/records/mistakeReportSchema';

const storedReportSchema = mistakeReportSchema.omit({ id: true, isDirty: true, updatedAt: true });

type StoredReport = z.infer<typeof storedReportSchema>;

/** Resolves to every student's reports, the newest first, without who sent them. */
export async function fetchReports(firestore: Firestore): Promise<StoredReport[]> {
  // A collection group query needs no index while it has no filter and no order.
  const { docs } = await firestore.collectionGroup('mistakeReports').get();
  return docs
    .map((document) => storedReportSchema.safeParse(document.data()).data)
    .filter((report) => report !== undefined)
    .filter(({ deletedAt }) => deletedAt === undefined)
    .sort((first, second) => second.reportedAt - first.reportedAt);
}

/** Returns one tab-separated line. Control characters become spaces, so they cannot affect a terminal. */
export function formatReport(report: StoredReport): string {
  const { reportedAt, contentType, contentId, reason, comment } = report;
  return [String(new Date(reportedAt).toJSON()), contentType, contentId, reason, comment]
    .map((field) => field.replace(/\p{Cc}+/gu, ' '))
    .join('\t');
}
