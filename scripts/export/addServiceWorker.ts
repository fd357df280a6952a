import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { generateSW } from 'workbox-build';

const MAX_CACHED_FILE_BYTES = 20 * 1024 * 1024;
const REGISTRATION_SCRIPT =
  "<script>addEventListener('load', () => navigator.serviceWorker?.register('/sw.js'));</script>";

/** Precaches the web export in `exportDirectory`, so that the web app also works offline. */
async function addServiceWorker(exportDirectory: string): Promise<void> {
  const indexPath = path.join(exportDirectory, 'index.html');
  const html = await readFile(indexPath, 'utf8');
  await writeFile(indexPath, html.replace('</body>', `${REGISTRATION_SCRIPT}</body>`));

  await generateSW({
    globDirectory: exportDirectory,
    globPatterns: ['**/*.{html,js,css,ttf,png,ico}'],
    // The default ignores `node_modules`, which is in the path of the exported fonts.
    globIgnores: [],
    swDest: path.join(exportDirectory, 'sw.js'),
    navigateFallback: '/index.html',
    clientsClaim: true,
    sourcemap: false,
    maximumFileSizeToCacheInBytes: MAX_CACHED_FILE_BYTES,
  });
}

void addServiceWorker(process.argv[2] ?? 'dist');
