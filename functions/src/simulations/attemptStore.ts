import type {
  CollectionReference,
  DocumentReference,
  Firestore,
  Transaction,
} from 'firebase-admin/firestore';

import {
  type AttemptSnapshot,
  type ItemAnswer,
  itemAnswerSchema,
  itemResultsSchema,
  simulationAttemptSchema,
} from '@/domain/simulations/attemptSchemas';
import type { PaperSection } from '@/domain/simulations/paper';
import { ATTEMPT_NOT_FOUND_CODE } from '@/domain/simulations/simulationContracts';
import { getCollectionPath, getRecordPath } from '@/domain/sync/syncProtocol';

import { RefusalError } from '../platform/errors';
import { getPaper } from './papers';

export type AttemptKey = { uid: string; attemptId: string };

export function getAttempts(firestore: Firestore, uid: string): CollectionReference {
  return firestore.collection(getCollectionPath(uid, 'simulationAttempts'));
}

/** The item results are a separate document, so that listing attempts downloads no essays. */
function getReferences(
  firestore: Firestore,
  { uid, attemptId }: AttemptKey,
): [attempt: DocumentReference, result: DocumentReference] {
  return [
    getAttempts(firestore, uid).doc(attemptId),
    firestore.doc(getRecordPath(uid, 'simulationResults', attemptId)),
  ];
}

/** Refuses with `attemptNotFound`. */
export async function readAttempt(
  firestore: Firestore,
  key: AttemptKey,
  reader: Pick<Firestore, 'getAll'> = firestore,
): Promise<AttemptSnapshot> {
  const [attemptDocument, resultDocument] = await reader.getAll(...getReferences(firestore, key));
  if (!attemptDocument?.exists) throw new RefusalError(ATTEMPT_NOT_FOUND_CODE);
  return {
    attempt: simulationAttemptSchema.parse(attemptDocument.data()),
    itemResults: itemResultsSchema.parse(resultDocument?.get('itemResults')),
  };
}

export function writeAttempt(
  firestore: Firestore,
  transaction: Transaction,
  key: AttemptKey,
  { attempt, itemResults }: AttemptSnapshot,
): void {
  const [attemptReference, resultReference] = getReferences(firestore, key);
  transaction.set(attemptReference, attempt).set(resultReference, { itemResults });
}

/** Applies `transition` in a transaction. Writes nothing when it returns its argument. */
export function updateAttempt(
  firestore: Firestore,
  key: AttemptKey,
  transition: (snapshot: AttemptSnapshot, sections: PaperSection[]) => AttemptSnapshot,
): Promise<AttemptSnapshot> {
  return firestore.runTransaction(async (transaction) => {
    const stored = await readAttempt(firestore, key, transaction);
    const changed = transition(stored, getPaper(stored.attempt.paperId).sections);
    if (changed === stored) return stored;

    const attempt = { ...changed.attempt, version: stored.attempt.version + 1 };
    const snapshot = { ...changed, attempt };
    writeAttempt(firestore, transaction, key, snapshot);
    return snapshot;
  });
}

/** Skips an invalid record, so that it cannot block the grading of the others. */
export async function readAutosavedAnswers(
  firestore: Firestore,
  { uid, attemptId }: AttemptKey,
): Promise<ItemAnswer[]> {
  const { docs } = await firestore
    .collection(getCollectionPath(uid, 'simulationAnswers'))
    .where('attemptId', '==', attemptId)
    .get();
  return docs.flatMap((document) => itemAnswerSchema.safeParse(document.data()).data ?? []);
}
