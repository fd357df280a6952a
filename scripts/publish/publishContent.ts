import { parseArgs } from 'node:util';

import { createS3ObjectStore, type S3Settings } from '@/functions/src/media/s3ObjectStore';

import { connectFirestore } from '../connectFirestore';
import { exitWithUsage } from '../content/commandArguments';
import { publishDocuments } from './publishDocuments';
import { publishRecordings } from './publishRecordings';

const USAGE =
  'Usage: npm run content:publish -- --key <service account key file> [--recordings <directory>]';

function readVariable(name: string): string {
  return process.env[name] || exitWithUsage(`--recordings needs the environment variable ${name}`);
}

function readS3Settings(): S3Settings {
  return {
    bucketUrl: readVariable('S3_BUCKET_URL'),
    region: readVariable('S3_REGION'),
    accessKeyId: readVariable('S3_ACCESS_KEY_ID'),
    secretAccessKey: readVariable('S3_SECRET_ACCESS_KEY'),
  };
}

async function publishContent(): Promise<void> {
  const { values } = parseArgs({
    options: { key: { type: 'string' }, recordings: { type: 'string' } },
  });
  if (values.key === undefined) exitWithUsage(USAGE);

  if (values.recordings !== undefined) {
    const objectStore = createS3ObjectStore(readS3Settings);
    console.log(`Published ${await publishRecordings(values.recordings, objectStore)} recordings`);
  }

  const firestore = connectFirestore(values.key);
  console.log(`Published ${await publishDocuments(firestore)} documents`);
}

void publishContent();
