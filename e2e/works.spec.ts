import { expect, type Page, test } from '@playwright/test';

import { completeOnboarding, goOffline, openTab, pressButton } from './support/appActions';
import { inspectScreen } from './support/inspectScreen';

const RECORDED_WORK_PATH = '/works/work-plumb';

function readMediaState(page: Page) {
  return page.locator('video').evaluate((video: HTMLVideoElement) => ({
    positionSeconds: video.currentTime,
    rate: video.playbackRate,
    url: video.currentSrc,
  }));
}

async function waitUntilPosition(page: Page, seconds: number) {
  await expect
    .poll(async () => (await readMediaState(page)).positionSeconds)
    .toBeGreaterThan(seconds);
}

async function reopenCommentary(page: Page) {
  await page.getByRole('button', { name: 'Înapoi', exact: true }).click();
  await pressButton(page, 'Comentariu audio');
}

test.beforeEach(({ page }) => completeOnboarding(page, ['Română']));

test('finds a work, reads it and opens its exercises', async ({ page }) => {
  await openTab(page, 'Materii');
  await pressButton(page, 'Opere pentru Bac');
  const searchField = page.getByRole('textbox', { name: 'Caută un titlu sau un autor' });
  await expect(searchField).toBeVisible();
  await inspectScreen(page, 'works-list');

  await searchField.fill('xyz');
  await inspectScreen(page, 'works-empty');

  await searchField.fill('lapusneanul');
  await pressButton(page, 'Alexandru Lăpușneanul');
  await expect(page.getByRole('link', { name: 'wikisource' })).toBeVisible();
  await inspectScreen(page, 'works-work');

  await pressButton(page, 'Fișa operei');
  await expect(page.getByRole('heading', { name: 'Context' })).toBeVisible();
  await inspectScreen(page, 'works-study-text');

  await pressButton(page, 'Rezolvă grilele');
  await expect(page.getByRole('button', { name: /^A, / })).toBeVisible();
});

test('reads the essay plan and the model essay of a protected work', async ({ page }) => {
  await page.goto(RECORDED_WORK_PATH);
  await page.getByText(/protejată de drepturi de autor/).scrollIntoViewIfNeeded();
  await inspectScreen(page, 'works-protected');

  await pressButton(page, 'Planul eseului');
  await expect(page.getByRole('heading', { name: 'Introducere' })).toBeVisible();
  await inspectScreen(page, 'works-essay-plan');

  await pressButton(page, 'Înapoi');
  await pressButton(page, 'Eseu model');
  await expect(page.getByText(/^\d+ (de )?cuvinte$/)).toBeVisible();
  await inspectScreen(page, 'works-model-essay');
});

test('streams the sample recording, seeks, and resumes after a reload', async ({ page }) => {
  await page.goto(`${RECORDED_WORK_PATH}/audio`);
  await pressButton(page, 'Viteza');
  await pressButton(page, 'Redă');
  await waitUntilPosition(page, 0.5);
  await pressButton(page, 'Pauză');
  expect((await readMediaState(page)).rate).toBe(1.25);

  await page.getByRole('slider', { name: 'Poziția în comentariu' }).click();
  await waitUntilPosition(page, 6);
  const { positionSeconds } = await readMediaState(page);
  await inspectScreen(page, 'works-recording');

  await page.reload();
  await waitUntilPosition(page, 0);
  expect((await readMediaState(page)).positionSeconds).toBeCloseTo(positionSeconds, 1);
});

test('plays a downloaded recording offline until it is removed', async ({ page }) => {
  await page.goto(RECORDED_WORK_PATH);
  await pressButton(page, 'Comentariu audio');
  await pressButton(page, 'Descarcă înregistrarea');
  await expect(page.getByText('Merge și fără internet')).toBeVisible();

  await goOffline(page);
  await reopenCommentary(page);
  await pressButton(page, 'Redă');
  await waitUntilPosition(page, 0.5);
  expect((await readMediaState(page)).url).toMatch(/^blob:/);
  await inspectScreen(page, 'works-downloaded');

  await pressButton(page, 'Șterge descărcarea');
  await expect(page.getByText('Disponibil online')).toBeVisible();
  await inspectScreen(page, 'works-offline');
});

test('shows the transcript in a browser without voices', async ({ page }) => {
  await page.addInitScript(() => {
    speechSynthesis.getVoices = () => [];
  });

  await page.goto('/works/work-moara-cu-noroc/audio');

  await expect(page.getByText('Lipsește vocea în limba română')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Transcriere' })).toBeVisible();
  await inspectScreen(page, 'works-no-voice');
});

test('offers the Romanian voice for a work without a recording', async ({ page }) => {
  await page.addInitScript(() => {
    speechSynthesis.getVoices = () => [{ lang: 'ro-RO', voiceURI: 'ro' } as SpeechSynthesisVoice];
  });

  await page.goto('/works/work-moara-cu-noroc/audio');

  await expect(page.getByText('Citit de vocea telefonului')).toBeVisible();
  await inspectScreen(page, 'works-speech');
});
