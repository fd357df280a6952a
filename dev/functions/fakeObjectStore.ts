import type { ObjectStore } from '@/functions/src/media/objectStore';

import samplePage from './samplePage.json';

/** The app's fake media store keeps photos on the device, so every key reads as a sample JPEG. */
export const fakeObjectStore: ObjectStore = {
  getObject: async () => Buffer.from(samplePage.base64, 'base64'),
  putObject: async () => {},
  deleteObject: async () => {},
  deleteObjects: async () => {},
  getUploadUrl: async (key) => `data:,${key}`,
  getDownloadUrl: async () => `data:image/jpeg;base64,${samplePage.base64}`,
};
