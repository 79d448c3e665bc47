import type { Page } from '@playwright/test';

/** Taps Back up in Settings, and returns the path of the downloaded file. */
export async function downloadBackup(page: Page) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: /^Back up/ }).tap();
  return (await download).path();
}

/** Taps Restore in Settings, and picks the file at `path`. */
export async function pickBackupFile(page: Page, path: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Restore/ }).tap();
  await (await fileChooser).setFiles(path);
}
