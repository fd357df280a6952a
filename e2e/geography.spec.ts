import { expect, type Page, test } from '@playwright/test';

import { LAYER_IDS, type LayerId } from '@/domain/geography/mapLayers';
import { getFeature } from '@/domain/geography/mapQuestions';
import { getFitScale } from '@/domain/geography/viewport';
import { geography } from '@/locales/ro/geography';
import { getMapScene, listMapQuestions } from '@/services/geography/maps';
import { recordAttempt } from '@/store/exercises/attempts';
import { saveRecord } from '@/store/records/recordThunks';
import { TEST_NOW_MS } from '@/test/createTestServices';

import { goOffline, openTab, pressButton } from './support/appActions';
import { inspectScreen } from './support/inspectScreen';
import { seedRecords } from './support/seedRecords';

// Only the web export has this file; Metro's development server names its bundles differently.
const GEOGRAPHY_CONTENT_CHUNK = '**/geography-*.js';
const NARROW_VIEWPORT = { width: 320, height: 640 };
const ROUND_QUESTION_COUNT = 10;

const subjects = [{ id: 'geography', syllabusVariants: [] }];

/** A round starts with the missed questions, so seeding a miss selects the first question. */
async function seedMiss(page: Page, exerciseId: string) {
  await page.clock.install({ time: TEST_NOW_MS });
  await seedRecords(page, {
    subjects,
    seedStore: (dispatch) =>
      dispatch(recordAttempt({ exerciseId, isCorrect: false, answerText: '' })),
  });
}

/** Taps a feature while the whole map is visible. */
async function tapFeature(page: Page, layerId: LayerId, featureId: string) {
  const scene = getMapScene(layerId);
  const map = page.getByRole('img', { name: /^Hartă/ });
  await map.hover();
  const viewSize = (await map.boundingBox())!;
  const fitScale = getFitScale({ viewSize, mapSize: scene.size });
  const [x, y] = getFeature(scene, featureId).anchor;
  await map.click({
    position: { x: viewSize.width / 2 + x * fitScale, y: viewSize.height / 2 + y * fitScale },
  });
}

test('explores every map layer offline', async ({ page }) => {
  test.slow();
  await seedRecords(page, { subjects });
  await page.goto('/');
  await openTab(page, 'Materii');
  await goOffline(page);
  await inspectScreen(page, 'geography-tools');
  await pressButton(page, /^Hărți/);
  await expect(page.getByText(geography.maps.summary)).toBeVisible();
  await inspectScreen(page, 'geography-maps');

  for (const layerId of LAYER_IDS) {
    const [feature] = getMapScene(layerId).features;
    await pressButton(page, geography.layers[layerId].title);
    await tapFeature(page, layerId, feature.id);
    await expect(page.getByText(feature.description)).toBeVisible();
    await inspectScreen(page, `geography-${layerId}`);
    await pressButton(page, 'Înapoi');
  }
});

test('leaves no empty cell among the tools on a tablet', async ({ page }) => {
  await page.setViewportSize({ width: 1024, height: 844 });
  await seedRecords(page, { subjects });
  await page.goto('/subjects');

  const dailyTestBox = (await page.getByRole('button', { name: /^Testul zilei/ }).boundingBox())!;
  const revisionBox = (await page.getByRole('button', { name: /^Recapitulare/ }).boundingBox())!;

  expect(revisionBox.y).toBe(dailyTestBox.y);
});

test('pans a zoomed map', async ({ page }) => {
  await seedRecords(page, { subjects });
  await page.goto('/maps/counties');
  const map = page.getByRole('img', { name: /^Hartă/ });

  await pressButton(page, 'Mărește harta');
  await expect(map.getByText('Tulcea')).toHaveCount(0);
  await inspectScreen(page, 'geography-zoomed');
  await page.mouse.move(330, 300);
  await page.mouse.down();
  await page.mouse.move(60, 240, { steps: 10 });
  await page.mouse.up();

  await expect(map.getByText('Tulcea').last()).toBeInViewport();
});

test('keeps the zoom buttons below the map', async ({ page }) => {
  await seedRecords(page, { subjects });
  await page.goto('/maps/counties');

  const mapBox = (await page.getByRole('img', { name: /^Hartă/ }).boundingBox())!;
  const buttonBox = (await page.getByRole('button', { name: 'Mărește harta' }).boundingBox())!;

  expect(buttonBox.y).toBeGreaterThanOrEqual(mapBox.y + mapBox.height);
});

test('shows the whole selected chip at 320x640', async ({ page }) => {
  const [feature] = getMapScene('relief').features;
  await page.setViewportSize(NARROW_VIEWPORT);
  await seedRecords(page, { subjects });
  await page.goto('/maps/relief');

  await tapFeature(page, 'relief', feature.id);

  await expect(page.getByRole('radio', { checked: true })).toBeInViewport({ ratio: 1 });
});

test('ends a round with a summary that starts the next round', async ({ page }) => {
  await seedRecords(page, { subjects });
  await page.goto('/maps/counties/name');
  for (let index = 0; index < ROUND_QUESTION_COUNT; index += 1) {
    await pressButton(page, /^A, /);
    await pressButton(page, 'Continuă');
  }
  await expect(page.getByText(geography.nextRound.title)).toBeVisible();
  await inspectScreen(page, 'geography-round-summary');

  await pressButton(page, geography.nextRound.label);

  await expect(page.getByText(`1 / ${ROUND_QUESTION_COUNT}`)).toBeVisible();
});

test('offers a list of locations instead of a tap', async ({ page }) => {
  await seedMiss(page, 'map:rivers:bega:locate');
  await page.goto('/maps/rivers/locate');
  await pressButton(page, 'Verifică');
  await inspectScreen(page, 'geography-locate-hint');

  await pressButton(page, 'Vezi lista');
  await inspectScreen(page, 'geography-locate-list');
  await pressButton(page, /În vest,/);

  await expect(page.getByText('Corect!')).toBeVisible();
  await inspectScreen(page, 'geography-locate-correct');
});

test('names both counties after a wrong tap', async ({ page }) => {
  await seedMiss(page, 'map:counties:bucuresti:locate');
  await page.goto('/maps/counties/locate');

  await tapFeature(page, 'counties', 'ilfov');
  await inspectScreen(page, 'geography-locate');
  await pressButton(page, 'Verifică');

  await expect(page.getByText('Nu chiar: ai ales Ilfov')).toBeVisible();
  await expect(page.getByText('Corect: București')).toBeVisible();
  await inspectScreen(page, 'geography-locate-missed');
});

test('names a highlighted state', async ({ page }) => {
  await seedMiss(page, 'map:states:slovenia:name');
  await page.goto('/maps/states/name');
  await expect(page.getByText('Ce stat este marcat?')).toBeVisible();
  await inspectScreen(page, 'geography-name');

  await pressButton(page, /Slovenia/);

  await expect(page.getByText('Corect!')).toBeVisible();
  await inspectScreen(page, 'geography-name-correct');
});

test('calculates the annual range of a station', async ({ page }) => {
  await seedMiss(page, 'climogram:varful-omu:temperature-range');
  await page.goto('/climograms');
  await expect(page.getByText(geography.climograms.summary)).toBeVisible();
  await inspectScreen(page, 'geography-climograms');
  await pressButton(page, /Vârful Omu/);
  await expect(page.getByText('Valori lunare')).toBeVisible();
  await inspectScreen(page, 'geography-station');
  await pressButton(page, 'Exersează pe această stație');

  await page.getByRole('textbox').fill('mare');
  await pressButton(page, 'Verifică');
  await inspectScreen(page, 'geography-reading-invalid');
  await page.getByRole('textbox').fill('17 °C');
  await inspectScreen(page, 'geography-reading');
  await pressButton(page, 'Verifică');

  await expect(page.getByText('Corect!')).toBeVisible();
  await expect(page.getByText('7,2 − (−10) = 17,2 °C')).toBeVisible();
  await inspectScreen(page, 'geography-reading-correct');
});

test("shows a reading's error above the footer at 320x640", async ({ page }) => {
  await page.setViewportSize(NARROW_VIEWPORT);
  await seedMiss(page, 'climogram:varful-omu:temperature-range');
  await page.goto('/climogram-quiz');

  await pressButton(page, 'Verifică');

  await expect(page.getByText(geography.climograms.numberHint)).toBeInViewport({ ratio: 1 });
});

for (const [name, exerciseId, option] of [
  ['month', 'climogram:constanta:max-temperature-month', /^august/],
  ['comparison', 'climogram:constanta:bergen:wetter', /Bergen/],
  ['climate-type', 'climogram:sevilla:climate-type', /Mediteranean/],
] as const) {
  test(`answers a ${name} question`, async ({ page }) => {
    await seedMiss(page, exerciseId);
    await page.goto('/climogram-quiz');
    await expect(page.getByRole('button', { name: option })).toBeVisible();
    await inspectScreen(page, `geography-${name}`);

    await pressButton(page, option);

    await expect(page.getByText('Corect!')).toBeVisible();
  });
}

test('opens the daily test at 06:00', async ({ page }) => {
  await seedRecords(page, { subjects });
  await page.clock.install({ time: '2027-02-15T05:50:00+02:00' });
  await page.goto('/daily-test');
  await expect(page.getByText(geography.dailyTest.lockedMessage)).toBeVisible();
  await inspectScreen(page, 'geography-daily-locked');
  await pressButton(page, 'Înapoi la învățat');
  await inspectScreen(page, 'geography-banner-locked');

  await page.clock.fastForward('10:00');
  await expect(page.getByText('10 întrebări de geografie')).toBeVisible();
  await inspectScreen(page, 'geography-banner-ready');
  await pressButton(page, /Testul zilei/);

  await expect(page.getByText('1 / 10')).toBeVisible();
});

test('a daily test whose content failed to load opens on a retry', async ({ page }) => {
  await page.clock.install({ time: TEST_NOW_MS });
  await seedRecords(page, { subjects });
  await page.route(GEOGRAPHY_CONTENT_CHUNK, (route) => route.abort());
  await page.goto('/daily-test');
  await expect(page.getByText('Ceva nu a mers')).toBeVisible();
  await inspectScreen(page, 'geography-daily-error');

  await page.unroute(GEOGRAPHY_CONTENT_CHUNK);
  await pressButton(page, 'Încearcă din nou');

  await expect(page.getByText('1 / 10')).toBeVisible();
});

test('resumes the daily test and shows its score on Home', async ({ page }) => {
  const exerciseIds = listMapQuestions('counties', 'name')
    .slice(0, 10)
    .map(({ id }) => id);
  const outcomesById = Object.fromEntries(
    exerciseIds.slice(0, 9).map((id) => [id, 'correct'] as const),
  );
  const session = { id: '2027-02-15', startedAt: TEST_NOW_MS, exerciseIds, outcomesById };
  await page.clock.install({ time: TEST_NOW_MS });
  await seedRecords(page, {
    subjects,
    seedStore: (dispatch) => dispatch(saveRecord('dailyTestSessions', session)),
  });
  await page.goto('/');
  await page.getByText('Ai răspuns la 9 din 10').scrollIntoViewIfNeeded();
  await inspectScreen(page, 'geography-banner-in-progress');

  await pressButton(page, /Testul zilei/);
  await expect(page.getByText('10 / 10')).toBeVisible();
  await inspectScreen(page, 'geography-daily-question');
  await pressButton(page, /București/);
  await pressButton(page, 'Continuă');
  await inspectScreen(page, 'geography-daily-summary');
  await pressButton(page, 'Gata');

  await expect(page.getByText('Scor: 10 din 10')).toBeVisible();
  await inspectScreen(page, 'geography-banner-finished');
});
