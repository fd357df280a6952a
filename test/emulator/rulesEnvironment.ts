import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { initializeTestEnvironment, type RulesTestContext } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

import { getHeadPath } from '@/domain/sync/syncProtocol';

/** Loads firestore.rules into a new, empty project. */
export function createRulesEnvironment() {
  setLogLevel('silent');
  return initializeTestEnvironment({
    projectId: `demo-${randomUUID().slice(0, 18)}`,
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
}

/** Writes a document under `users/<ownerId>` and the owner's head in one batch, as sync does. */
export function commitRecord(
  firestore: ReturnType<RulesTestContext['firestore']>,
  path: string,
  fields: Record<string, unknown>,
  headRevision = 1,
) {
  const [, ownerId = ''] = path.split('/');
  return firestore
    .batch()
    .set(firestore.doc(getHeadPath(ownerId)), { revision: headRevision })
    .set(firestore.doc(path), { revision: headRevision, writerId: 'phone', ...fields })
    .commit();
}
