import { createS3ObjectStore } from '@/functions/src/media/s3ObjectStore';

/** Skips its tests unless the environment names an S3 bucket. */
export const describeWithS3 = process.env.TEST_S3_BUCKET_URL ? describe : describe.skip;

export const testObjectStore = createS3ObjectStore(() => ({
  bucketUrl: process.env.TEST_S3_BUCKET_URL ?? '',
  region: process.env.TEST_S3_REGION ?? '',
  accessKeyId: process.env.TEST_S3_ACCESS_KEY_ID ?? '',
  secretAccessKey: process.env.TEST_S3_SECRET_ACCESS_KEY ?? '',
}));
