import { expect } from '@playwright/test';
import { test } from './phone';

test('Wellbeing has no accessibility violations with a bar selected', async ({ phone, page }) => {
  await phone.openScenario('sampleData');
  await phone.tapButton('Wellbeing');
  await phone.selectTab('Week');

  await phone.tapButton(/^Yesterday, /);

  await expect(phone.getButton('Show whole week')).toBeVisible();
  expect(await phone.listAccessibilityViolations()).toEqual([]);
});

test('the grayscale card stays in position when screen time loads', async ({ phone, page }) => {
  await phone.openScenario('sampleData');
  await page.evaluate(() => window.tarnPreview.device.usageSource.delayNextQuery(4000));
  await phone.tapButton('Wellbeing');
  await page.getByRole('progressbar', { name: 'Loading screen time' }).waitFor();
  const loadingBox = await phone.getText('Grayscale').boundingBox();

  await phone.getButton(/^Show all/).waitFor();

  const loadedBox = await phone.getText('Grayscale').boundingBox();
  expect(loadedBox.y).toBe(loadingBox.y);
});

test('the expanded list renders only the rows near the viewport', async ({ phone, page }) => {
  await phone.openScenario('maxLimits');
  await phone.tapButton('Wellbeing');
  await phone.selectTab('Month');

  await phone.tapButton(/^Show all \d{3} apps/);

  const rows = page.getByRole('group', { name: /%/ });
  await rows.nth(10).waitFor();
  expect(await rows.count()).toBeLessThan(50);
});

test('the list collapses right after it was expanded', async ({ phone, page }) => {
  await phone.openScenario('sampleData');
  await phone.tapButton('Wellbeing');
  await phone.selectTab('Month');
  await phone.tapButton(/^Show all/);

  await phone.tapButton(/^Show fewer/);

  await expect(page.getByRole('group', { name: /%/ })).toHaveCount(3);
});
