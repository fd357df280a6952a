import type { CollectionReference, DocumentSnapshot, Firestore } from 'firebase-admin/firestore';

import type {
  CompetitionAnswers,
  CompetitionEntry,
} from '@/domain/competition/competitionContracts';

import type { ServerServices } from '../serverServices';

type Submission = { entry: CompetitionEntry; answers: CompetitionAnswers };

/** Readable by every signed-in student. A document's id is its `entryId`. */
export function getEntries(
  firestore: Firestore,
  weekId: string,
): CollectionReference<CompetitionEntry> {
  const path = `competitions/${weekId}/entries`;
  return firestore.collection(path) as CollectionReference<CompetitionEntry>;
}

/** The only link from a student to their entries. A document's id is the week id. */
export function getSubmissions(firestore: Firestore, uid: string): CollectionReference<Submission> {
  const path = `users/${uid}/competitionSubmissions`;
  return firestore.collection(path) as CollectionReference<Submission>;
}

export async function listCompetitionEntries(
  firestore: Firestore,
  uid: string,
): Promise<DocumentSnapshot[]> {
  const submissions = await getSubmissions(firestore, uid).get();
  return Promise.all(
    submissions.docs.map((submission) =>
      getEntries(firestore, submission.id).doc(submission.data().entry.entryId).get(),
    ),
  );
}

export async function deleteCompetitionEntries(
  uid: string,
  { firestore }: Pick<ServerServices, 'firestore'>,
): Promise<void> {
  const entries = await listCompetitionEntries(firestore, uid);
  await Promise.all(entries.map(({ ref }) => ref.delete()));
}
