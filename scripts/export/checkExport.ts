import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { listForbiddenSources } from './bundleSources';

const EXPORT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android', 'web'];
const MAX_ANDROID_GZIP_BYTES = 15_000_000;

type PlatformMetadata = { bundle: string; assets: { path: string }[] };

function readSources(platform: string): string[] {
  const bundleDirectory = path.join(EXPORT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8')).sources,
    );
}

function checkSources(platform: string): void {
  const sources = readSources(platform);
  if (!sources.includes('/index.ts')) {
    throw new Error(`The ${platform} source maps do not list the production entry /index.ts`);
  }
  const forbiddenSources = listForbiddenSources(sources);
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle includes ${forbiddenSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/ or the server`);
}

function checkAndroidSize(): void {
  const metadata = JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, 'metadata.json'), 'utf8'));
  const { bundle, assets }: PlatformMetadata = metadata.fileMetadata.android;
  const gzipBytes = [bundle, ...assets.map((asset) => asset.path)]
    .map((filePath) => gzipSync(readFileSync(path.join(EXPORT_DIRECTORY, filePath))).length)
    .reduce((sum, byteCount) => sum + byteCount, 0);

  if (gzipBytes > MAX_ANDROID_GZIP_BYTES) {
    throw new RangeError(
      `The Android export must be at most ${MAX_ANDROID_GZIP_BYTES} bytes gzipped, received ${gzipBytes}`,
    );
  }
  console.log(`android: ${(gzipBytes / 1e6).toFixed(1)} MB gzipped`);
}

PLATFORMS.forEach(checkSources);
checkAndroidSize();
