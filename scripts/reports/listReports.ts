import { parseArgs } from 'node:util';

import { connectFirestore } from '../connectFirestore';
import { exitWithUsage } from '../content/commandArguments';
import { fetchReports, formatReport } from './fetchReports';

const USAGE = 'Usage: npm run reports:list -- --key <service account key file>';

async function listReports(): Promise<void> {
  const { values } = parseArgs({ options: { key: { type: 'string' } } });
  if (values.key === undefined) exitWithUsage(USAGE);

  const reports = await fetchReports(connectFirestore(values.key));
  console.log(reports.length === 0 ? 'No reports' : reports.map(formatReport).join('\n'));
}

void listReports();
