import { expect } from '@playwright/test';
import { test } from './phone';

const MS_PER_HOUR = 3_600_000;
/** Wide enough for the control panel, which contains the notification shade. */
const WIDE_VIEWPORT = { width: 1280, height: 900 };

// A tap or a swipe counts as one action. Typing is free, but only into a field that has focus.
test.describe('from Home', () => {
  test.beforeEach(({ phone }) => phone.openScenario('sampleData'));

  test('logging one unit takes 1 action', async ({ phone }) => {
    await phone.tapButton('Log Water');

    await expect(phone.getButton('Water, 6 / 8 glasses')).toBeVisible();
  });

  test('undoing a log takes 1 action', async ({ phone }) => {
    await phone.tapButton('Log Water');
    await phone.getButton('Water, 6 / 8 glasses').waitFor();

    await phone.tapButton('Undo');

    await expect(phone.getButton('Water, 5 / 8 glasses')).toBeVisible();
  });

  test('correcting yesterday takes 3 actions', async ({ phone, page }) => {
    await phone.tapButton('Habits');
    await page.getByRole('radio', { name: /^Yesterday/ }).tap();
    await phone.tapButton('Log Water');

    await expect(phone.getText('Added a glass · Yesterday')).toBeVisible();
  });

  test('adding a task takes 3 actions', async ({ phone, page }) => {
    await phone.tapButton('Tasks');
    await phone.getField('New task').tap();
    await page.keyboard.type('Buy stamps');
    await phone.tapButton('Add task');

    await expect(page.getByRole('checkbox', { name: 'Buy stamps' })).toBeVisible();
  });

  test('adding a further task takes 1 action', async ({ phone, page }) => {
    await phone.tapButton('Tasks');
    await phone.getField('New task').fill('Buy stamps');
    await phone.tapButton('Add task');
    await page.getByRole('checkbox', { name: 'Buy stamps' }).waitFor();

    await page.keyboard.type('Mail the letter');
    await phone.tapButton('Add task');

    await expect(page.getByRole('checkbox', { name: 'Mail the letter' })).toBeVisible();
  });

  test('starting focus takes 1 action', async ({ phone }) => {
    await phone.tapButton('Start focus');

    await expect(phone.getButton('Pause')).toBeVisible();
  });

  test('opening a favorite takes 1 action', async ({ phone }) => {
    await phone.tapButton('Camera');

    await expect(phone.getHeading('Camera')).toBeVisible();
  });

  test('opening any app takes 2 actions', async ({ phone, page }) => {
    await phone.swipeFrom({ x: 180, y: 750 }, 0, -250);
    await expect(phone.getField('Search apps')).toBeFocused();
    await page.keyboard.type('wea');
    await phone.tapButton('Weather');

    await expect(phone.getHeading('Weather')).toBeVisible();
  });
});

test.describe('from another app', () => {
  test.use({ viewport: WIDE_VIEWPORT });

  test('logging from a reminder takes 1 action after opening the shade', async ({ phone }) => {
    await phone.openScenario('sampleData');
    await phone.tapButton('Camera');
    await phone.advanceClock(4 * MS_PER_HOUR);

    await phone.tapButton('Log a glass');

    await expect(phone.getButton('Log a glass')).toBeHidden();
    await expect(phone.getHeading('Camera')).toBeVisible();
    await phone.pressHome();
    await expect(phone.getButton('Water, 6 / 8 glasses')).toBeVisible();
  });
});
