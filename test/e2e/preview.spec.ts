import { expect } from '@playwright/test';
import { test } from './phone';

test.describe('the preview', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.openScenario('noUserData');
    await phone.tapButton('Log Water');
    await phone.getButton('Undo').waitFor();
  });

  test('keeps its data after a reload', async ({ phone, page }) => {
    await page.reload();

    await expect(phone.getText('1 / 8 glasses')).toBeVisible();
  });

  test('keeps its data after its tab is closed', async ({ page, context }) => {
    await page.close();
    const newPage = await context.newPage();

    await newPage.goto('/');

    await expect(newPage.getByText('1 / 8 glasses')).toBeVisible();
  });
});
