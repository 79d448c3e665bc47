import { expect, type Page } from '@playwright/test';
import { test } from './phone';

const BELL_LABEL = /needs? attention$/;

function getTask(page: Page, title: string) {
  return page.getByRole('checkbox', { name: title });
}

test('the swipe that opens Tasks from a widget row changes no task', async ({ phone, page }) => {
  await phone.openScenario('sampleData');

  await phone.swipeFrom(getTask(page, 'Pay the electricity bill'), -140, 0);

  await expect(phone.getText('5 open')).toBeVisible();
});

test('the bell panel is accessible', async ({ phone }) => {
  await phone.openScenario('sampleData');

  await phone.tapButton(BELL_LABEL);

  expect(await phone.listAccessibilityViolations()).toEqual([]);
});

test('the snackbar moves no row of a full-height bell panel', async ({ phone }) => {
  await phone.openScenario('maxLimits');
  await phone.tapButton(BELL_LABEL);
  const toggleButton = phone.getButton(/^(Complete|Reopen) /).first();
  await toggleButton.tap({ trial: true });
  const initialBox = await phone.getHeading('Needs attention').boundingBox();

  await toggleButton.tap();

  await expect(phone.getButton('Undo')).toBeInViewport({ ratio: 1 });
  expect(await phone.getHeading('Needs attention').boundingBox()).toEqual(initialBox);
});

test('the due date options fit one line at 360 dp', async ({ phone, page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await phone.openScenario('sampleData');
  await phone.tapButton(BELL_LABEL);

  await phone.tapButton(/^Pay the electricity bill,/);

  await expect(page.getByRole('radiogroup', { name: 'Due date' })).toHaveCSS('height', '40px');
});

test('a diagonal drag scrolls the list and deletes nothing', async ({ phone, page }) => {
  await phone.openScenario('maxLimits');
  await phone.tapButton('Tasks');
  await phone.getText('1,430 open').waitFor();

  await phone.swipeFrom({ x: 330, y: 760 }, -220, -400);

  await expect(getTask(page, 'Write to the housing association')).not.toBeInViewport();
  await expect(phone.getText('1,430 open')).toBeVisible();
});

test.describe('Tasks', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.openScenario('sampleData');
    await phone.tapButton('Tasks');
    await phone.getText('5 open').waitFor();
  });

  test('is accessible', async ({ phone }) => {
    expect(await phone.listAccessibilityViolations()).toEqual([]);
  });

  test('a left swipe deletes the row', async ({ phone, page }) => {
    await phone.swipeFrom(getTask(page, 'Oil the bike chain'), -180, 0);

    await expect(getTask(page, 'Oil the bike chain')).toHaveCount(0);
    await expect(phone.getText('4 open')).toBeVisible();
  });

  test('a short left swipe neither deletes nor completes the row', async ({ phone, page }) => {
    await phone.swipeFrom(getTask(page, 'Oil the bike chain'), -64, 0);

    await expect(getTask(page, 'Oil the bike chain')).not.toBeChecked();
  });

  test('a swipe that is taken back does not complete the row', async ({ page }) => {
    const task = getTask(page, 'Oil the bike chain');
    await task.hover({ position: { x: 250, y: 20 } });

    await page.mouse.down();
    const { x, y } = await task.boundingBox();
    await page.mouse.move(x + 100, y + 20, { steps: 8 });
    await page.mouse.move(x + 250, y + 20, { steps: 8 });
    await page.mouse.up();

    await expect(task).not.toBeChecked();
  });

  test('a right swipe on a row returns Home and changes no task', async ({ phone, page }) => {
    await phone.swipeFrom(getTask(page, 'Pay the electricity bill'), 160, 0);

    await expect(phone.getHeading('Tasks')).toBeHidden();
    await expect(getTask(page, 'Pay the electricity bill')).not.toBeChecked();
  });

  test('a right swipe below the rows returns Home', async ({ phone }) => {
    await phone.swipeFrom({ x: 100, y: 800 }, 200, 0);

    await expect(phone.getButton(BELL_LABEL)).toBeVisible();
  });

  test('a long press opens the editor', async ({ phone, page }) => {
    await phone.longPressOn(getTask(page, 'Oil the bike chain'));

    await expect(phone.getField('Title')).toHaveValue('Oil the bike chain');
  });

  test('Enter keeps the focus and scrolls to each new task', async ({ phone, page }) => {
    await phone.getField('New task').tap();

    for (let index = 1; index <= 12; index += 1) {
      await page.keyboard.insertText(`Errand ${index}`);
      await page.keyboard.press('Enter');
    }

    await expect(getTask(page, 'Errand 12')).toBeInViewport();
    await expect(phone.getField('New task')).toBeFocused();
  });
});
