import { listPublishedDocuments } from '@/scripts/publish/publishedDocuments';

import { createTestServices } from './createTestServices';

/** Returns test services whose remote store holds what `content:publish` writes. */
export function createPublishedServices() {
  const services = createTestServices();
  listPublishedDocuments().forEach((fields, path) =>
    services.remoteStore.documentsByPath.set(path, { ...fields }),
  );
  return services;
}
