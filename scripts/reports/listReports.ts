import { parseArgs } from 'node:util';

import { cert, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { exitWithUsage } from '../content/commandArguments';
import { fetchReports, formatReport } from './fetchReports';

const USAGE = 'Usage: npm run reports:list -- --key <service account key file>';

async function listReports(): Promise<void> {
  const { values } = parseArgs({ options: { key: { type: 'string' } } });
  if (values.key === undefined) exitWithUsage(USAGE);

  // An explicit key names the project, so the SDK never searches for default credentials.
  const reports = await fetchReports(getFirestore(initializeApp({ credential: cert(values.key) })));
  console.log(reports.length === 0 ? 'No reports' : reports.map(formatReport).join('\n'));
}

void listReports();
