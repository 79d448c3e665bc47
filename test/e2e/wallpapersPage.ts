import type { Page } from '@playwright/test';

/** Beside the clock, where Home has no control. */
const EMPTY_HOME_POINT = { x: 280, y: 150 };

export async function openWallpaperPicker(phone, page: Page) {
  await phone.longPressOn(EMPTY_HOME_POINT);
  await page.getByRole('tab', { name: 'Wallpaper' }).tap();
}

export async function choosePhoto(phone, page: Page, filePath: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await phone.tapButton(/^(Choose a|Change) photo$/);
  await (await fileChooser).setFiles(filePath);
}
