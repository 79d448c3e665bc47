import type { Page } from '@playwright/test';

/** Leaves the simulated system settings page with its permission set to `isGranted`. */
export async function answerSystemSettings(page: Page, isGranted: boolean) {
  const settingsPage = page.getByRole('region', { name: 'Foreground app' });
  await settingsPage.getByRole('checkbox').setChecked(isGranted);
  await settingsPage.getByRole('button', { name: 'Return to Tarn' }).click();
}
