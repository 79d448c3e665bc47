import { expect } from '@playwright/test';
import { test } from './phone';

test.use({ viewport: { width: 360, height: 640 } });

test.beforeEach(async ({ phone }) => {
  await phone.openScenario('noUserData');
  await phone.tapButton('Habits');
});

test('the editor of a new habit has no accessibility violations', async ({ phone }) => {
  await phone.tapButton('New habit');
  await phone.tapButton('Add a time');
  await phone.confirmPicker('10:00');

  expect(await phone.listAccessibilityViolations()).toEqual([]);
});

test('the water editor and the spread sheet have no accessibility violations', async ({
  phone,
}) => {
  await phone.tapButton(/^Water,/);
  await phone.tapButton('Edit Water');
  expect(await phone.listAccessibilityViolations()).toEqual([]);

  await phone.tapButton('Spread over the day');
  expect(await phone.listAccessibilityViolations()).toEqual([]);
});

for (const fieldName of ['Name', 'Amount']) {
  test(`saving scrolls the error of ${fieldName} into view`, async ({ page, phone }) => {
    await phone.tapButton('New habit');
    await phone.getField('Name').fill('Piano');
    await phone.getField(fieldName).clear();
    await page.getByRole('radio', { name: 'Phone icon' }).tap();

    await phone.tapButton('Save habit');

    await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
  });
}
