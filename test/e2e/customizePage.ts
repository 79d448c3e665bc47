import type { Page } from '@playwright/test';

/** A point of Home's left gutter, where there is only wallpaper. */
export const WALLPAPER_POINT = { x: 6, y: 300 };

export function selectTab(page: Page, name: string) {
  return page.getByRole('tab', { name, exact: true }).tap();
}

export function selectOption(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true }).tap();
}

export async function openWallpaperPicker(phone, page: Page) {
  await phone.longPressOn(WALLPAPER_POINT);
  await selectTab(page, 'Wallpaper');
}

export async function choosePhoto(phone, page: Page, filePath: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await phone.tapButton(/^(Choose a|Change) photo$/);
  await (await fileChooser).setFiles(filePath);
}
