import type { Page } from '@playwright/test';

/** Opens the dev menu, presses one control and closes the menu. A page load resets the setting. */
export async function pressDevMenuControl(
  page: Page,
  role: 'switch' | 'radio' | 'button',
  name: string,
) {
  await page.keyboard.press('Alt+Shift+KeyD');
  const menu = page.getByRole('dialog', { name: 'Dev menu' });
  await menu.getByRole(role, { name, exact: true }).click();
  await menu.getByRole('button', { name: 'Închide' }).click();
}
