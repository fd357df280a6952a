import { createS3ObjectStore } from '@/functions/src/media/s3ObjectStore';

const { TEST_S3_BUCKET_URL, TEST_S3_REGION, TEST_S3_ACCESS_KEY_ID, TEST_S3_SECRET_ACCESS_KEY } =
  process.env;

/** Skips its tests unless the environment names an S3 bucket. */
export const describeWithS3 = TEST_S3_BUCKET_URL ? describe : describe.skip;

export const testObjectStore = createS3ObjectStore(() => ({
  bucketUrl: TEST_S3_BUCKET_URL ?? '',
  region: TEST_S3_REGION ?? '',
  accessKeyId: TEST_S3_ACCESS_KEY_ID ?? '',
  secretAccessKey: TEST_S3_SECRET_ACCESS_KEY ?? '',
}));
