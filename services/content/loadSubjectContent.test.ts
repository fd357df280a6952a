import { setImmediate } from 'node:timers/promises';

import { getPayloadPath, getVersionPath } from '@/domain/content/onlineContent';
import philosophy from '@/generated/content/philosophy.json';
import { createPublishedServices } from '@/test/createPublishedServices';

import { getSubjectOutline } from './contentIndex';
import { loadSubjectContent } from './loadSubjectContent';

let services;

beforeEach(() => {
  services = createPublishedServices();
});

function loadPhilosophy() {
  return loadSubjectContent('philosophy', services);
}

function publishPhilosophy(version, content) {
  const { documentsByPath } = services.remoteStore;
  documentsByPath.set(getVersionPath('philosophy'), { version });
  documentsByPath.set(getPayloadPath('philosophy'), { version, json: JSON.stringify(content) });
}

it('loads a bundled subject offline', async () => {
  const chapterIds = getSubjectOutline('biology').chapters.map((chapter) => chapter.id);
  services.networkMonitor.setIsOnline(false);

  const content = await loadSubjectContent('biology', services);

  expect(Object.keys(content.summariesByChapterId)).toEqual(chapterIds);
});

it('rejects offline for an online subject that was never downloaded', async () => {
  services.networkMonitor.setIsOnline(false);

  await expect(loadPhilosophy()).rejects.toMatchObject({ reason: 'offline' });
});

it('loads a downloaded subject offline', async () => {
  await loadPhilosophy();

  services.networkMonitor.setIsOnline(false);

  expect(await loadPhilosophy()).toEqual(philosophy);
});

it('shares one download between simultaneous loads', async () => {
  await Promise.all([loadPhilosophy(), loadPhilosophy()]);

  expect(services.remoteStore.readCount).toBe(1);
});

it('stores a published correction for the next load', async () => {
  const correctedContent = { ...philosophy, figuresByPath: {} };
  await loadPhilosophy();
  publishPhilosophy('corrected', correctedContent);

  await loadPhilosophy();
  await setImmediate();

  expect(await loadPhilosophy()).toEqual(correctedContent);
});

it("waits for the download when the stored copy lacks a lesson of the app's outline", async () => {
  publishPhilosophy('old', { ...philosophy, lessonsById: {} });
  await loadPhilosophy();

  publishPhilosophy('new', philosophy);

  expect(await loadPhilosophy()).toEqual(philosophy);
});

it('replaces a damaged copy', async () => {
  services.keyValueStore.values.set('onlineContent/philosophy', '{"version":');

  expect(await loadPhilosophy()).toEqual(philosophy);
});
