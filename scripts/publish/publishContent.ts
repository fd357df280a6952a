import { parseArgs } from 'node:util';

import { cert, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { exitWithUsage } from '../content/commandArguments';
import { publishDocuments } from './publishDocuments';

const USAGE = 'Usage: npm run content:publish -- --key <service account key file>';

async function publishContent(): Promise<void> {
  const { values } = parseArgs({ options: { key: { type: 'string' } } });
  if (values.key === undefined) exitWithUsage(USAGE);

  // An explicit key names the project, so the SDK never searches for default credentials.
  const firestore = getFirestore(initializeApp({ credential: cert(values.key) }));
  console.log(`Published ${await publishDocuments(firestore)} documents`);
}

void publishContent();
