import type { Page } from '@playwright/test';

/** Opens the detail screen as a tap on a reminder does. An unknown `habitName` opens a deleted habit. */
export async function openHabitDetail(page: Page, habitName: string) {
  await page.evaluate((name) => {
    const { habits, launchRequest } = window.tarnPreview.process.getState().runtime.stores;
    const habit = habits.getState().data.find((candidate) => candidate.name.startsWith(name));
    launchRequest.submitRequest({ type: 'habit', habitId: habit?.id ?? 'deleted' });
  }, habitName);
}
