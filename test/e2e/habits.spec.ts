import { expect } from '@playwright/test';
import { test } from './phone';

test('a new user logs habits, reloads and opens an app', async ({ phone, page }) => {
  await phone.openScenario('noUserData');
  await phone.tapButton('Log Water');
  await expect(phone.getText('Added a glass')).toBeVisible();

  await phone.tapButton('Habits');
  await phone.tapButton('New habit');
  await phone.getField('Name').fill('Floss');
  await phone.getField('Amount').fill('2');
  await phone.tapButton('Save habit');
  await phone.tapButton('Log Floss');
  await expect(phone.getText('1 / 2 times')).toBeVisible();

  await page.reload();
  await expect(phone.getButton('Water, 1 / 8 glasses')).toBeVisible();
  await expect(phone.getButton('Floss, 1 / 2 times')).toBeVisible();

  await phone.swipeFrom({ x: 180, y: 500 }, 0, -250);
  await phone.tapButton('Browser');
  await expect(phone.getHeading('Browser')).toBeVisible();
});

test('the date selector scrolls back, and returns to today', async ({ phone, page }) => {
  await phone.openScenario('sampleData');
  await phone.tapButton('Habits');
  const todayCell = page.getByRole('radio', { name: /^Today/ });
  const fridayCell = page.getByRole('radio', { name: /15 January/ });
  await fridayCell.tap();
  await phone.swipeFrom(fridayCell, 250, 0);
  await expect(todayCell).not.toBeInViewport();

  await phone.tapButton('Back to today');

  await expect(todayCell).toBeInViewport();
});

test('a habit is reordered by dragging its handle', async ({ phone }) => {
  await phone.openScenario('sampleData');
  await phone.tapButton('Habits');
  await phone.tapButton('Reorder habits');
  const { x, y, width, height } = await phone.getButton('Move Water, 1 of 6').boundingBox();
  const handleCenter = { x: x + width + 28, y: y + height / 2 };

  await phone.swipeFrom(handleCenter, 0, 140);

  await expect(phone.getButton('Move Water, 3 of 6')).toBeVisible();
  await expect(phone.getText('Moved Water to position 3')).toBeVisible();
});

test('the list scrolls while a habit is dragged at its bottom edge', async ({ phone, page }) => {
  await phone.openScenario('maxLimits');
  await phone.tapButton('Habits');
  await phone.tapButton('Reorder habits');
  const { x, y, width, height } = await phone.getButton('Move Water, 1 of 100').boundingBox();
  const handleX = x + width + 28;
  await page.mouse.move(handleX, y + height / 2);
  await page.mouse.down();

  await page.mouse.move(handleX, page.viewportSize().height - 10, { steps: 60 });

  await expect(phone.getButton(/^Move Habit 20, 19 of 100/)).toBeAttached();
});

test('the logging screens have no accessibility violations', async ({ phone, page }) => {
  await phone.openScenario('sampleData');
  expect(await phone.listAccessibilityViolations()).toEqual([]);

  await phone.tapButton('Habits');
  await page.getByRole('radio', { name: /^Yesterday/ }).tap();
  expect(await phone.listAccessibilityViolations()).toEqual([]);

  await phone.longPressOn(phone.getButton(/^Water, /));
  expect(await phone.listAccessibilityViolations()).toEqual([]);

  await phone.tapButton('Done');
  await phone.tapButton('Reorder habits');
  expect(await phone.listAccessibilityViolations()).toEqual([]);
});
