import { expect } from '@playwright/test';
import { openHabitDetail } from './habitDetailPage';
import { test } from './phone';

test.beforeEach(async ({ phone, page }) => {
  await phone.openScenario('sampleData');
  await openHabitDetail(page, 'Water');
  await phone.getHeading('Past year').waitFor();
});

test('the water screen has no accessibility violations', async ({ phone }) => {
  expect(await phone.listAccessibilityViolations()).toEqual([]);
});

test('the year grid opens at today and scrolls back with a swipe', async ({ phone, page }) => {
  const yearGrid = page.getByRole('img', { name: 'Past year' });
  await yearGrid.scrollIntoViewIfNeeded();
  await expect(yearGrid.getByText('Jan')).toBeInViewport();

  await phone.swipeFrom(yearGrid, 180, 0);

  await expect(yearGrid.getByText('Jan')).not.toBeInViewport();
});
