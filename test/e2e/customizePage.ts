import type { Page } from '@playwright/test';

/** A point of Home's left gutter, where there is only wallpaper. */
export const WALLPAPER_POINT = { x: 6, y: 300 };

export function selectTab(page: Page, name: string) {
  return page.getByRole('tab', { name, exact: true }).tap();
}

export function selectOption(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true }).tap();
}
