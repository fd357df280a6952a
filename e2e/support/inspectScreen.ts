import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';

const LAYOUT_SETTLE_MS = 400;

/** The last one is the default, so the test continues in it. */
const SCREENSHOT_VARIANTS = [
  { name: 'dark', colorScheme: 'dark', viewport: { width: 390, height: 844 } },
  { name: 'narrow', colorScheme: 'light', viewport: { width: 320, height: 640 } },
  { name: 'tablet', colorScheme: 'light', viewport: { width: 1024, height: 844 } },
  { name: 'light', colorScheme: 'light', viewport: { width: 390, height: 844 } },
] as const;

/** The page receives a new theme or size with its next frame, which a busy machine delays. */
function waitForFrame(page: Page) {
  return page.evaluate(() => new Promise((resolve) => requestAnimationFrame(resolve)));
}

async function saveScreenshots(page: Page, screenName: string) {
  for (const { name, colorScheme, viewport } of SCREENSHOT_VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    await page.waitForTimeout(LAYOUT_SETTLE_MS);
    await waitForFrame(page);
    await page.screenshot({ path: `screenshots/${screenName}.${name}.png` });
  }
}

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 300)}`));
}

/** Asserts that axe finds no serious violation. Under `npm run screenshots`, also saves pictures. */
export async function inspectScreen(page: Page, screenName: string) {
  if (test.info().project.name === 'screenshots') {
    await saveScreenshots(page, screenName);
  }
  // Polling lets a fade-in finish, during which text has too little contrast.
  await expect
    .configure({ soft: true })
    .poll(() => listSeriousViolations(page), {
      message: `axe on ${screenName}`,
      intervals: [500, 2000, 20_000],
    })
    .toEqual([]);
}
