import type { Page } from '@playwright/test';

/** A point of Home's left gutter, where there is only wallpaper. */
export const WALLPAPER_POINT = { x: 6, y: 300 };

export function selectOption(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true }).tap();
}

export async function openWallpaperPicker(phone) {
  await phone.longPressOn(WALLPAPER_POINT);
  await phone.selectTab('Wallpaper');
}

export async function choosePhoto(phone, page: Page, filePath: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await phone.tapButton(/^(Choose a|Change) photo$/);
  await (await fileChooser).setFiles(filePath);
}
