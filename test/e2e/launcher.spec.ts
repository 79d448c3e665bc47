import { expect, type Locator } from '@playwright/test';
import { test } from './phone';

const LIST_POINT = { x: 180, y: 400 };

async function getVerticalGap(upperElement: Locator, lowerElement: Locator) {
  const upperBox = await upperElement.boundingBox();
  const lowerBox = await lowerElement.boundingBox();
  return lowerBox.y - (upperBox.y + upperBox.height);
}

test.describe('Home', () => {
  test.beforeEach(({ phone }) => phone.openScenario('sampleData'));

  test('a swipe up from a log button opens the Drawer and logs nothing', async ({ phone }) => {
    await phone.swipeFrom(phone.getButton('Log Water'), 0, -150);

    await expect(phone.getField('Search apps')).toBeFocused();
    await expect(phone.getButton('Undo')).toBeHidden();
  });

  test('a swipe left from a favorite opens Tasks instead of the app', async ({ phone }) => {
    await phone.swipeFrom(phone.getButton('Messages'), -80, 0);

    await expect(phone.getHeading('Tasks')).toBeVisible();
    await expect(phone.getHeading('Messages')).toBeHidden();
  });

  test('the banner of a failed write moves nothing', async ({ phone, page }) => {
    const initialBox = await phone.getButton('Phone').boundingBox();
    await page.evaluate(() => window.tarnPreview.device.keyValueStorage.setDiskFull(true));

    await phone.tapButton('Log Water');

    await expect(phone.getButton('Retry')).toBeVisible();
    expect(await phone.getButton('Phone').boundingBox()).toEqual(initialBox);
  });

  test('a long press reorders a favorite', async ({ phone, page }) => {
    await phone.longPressOn(phone.getButton('Camera'));
    await phone.tapButton('Move earlier');
    expect(await phone.listAccessibilityViolations()).toEqual([]);
    await phone.pressHome();

    const favorites = page.getByRole('group', { name: 'Favorite apps' }).getByRole('button');
    await expect(favorites).toHaveText(['Phone', 'Camera', 'Messages', 'Maps']);
  });
});

test.describe('the Drawer', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.openScenario('sampleData');
    await phone.tapButton('Apps');
    await phone.getButton('Bank').waitFor();
  });

  test('closes on a swipe down from the search field', async ({ phone }) => {
    await phone.swipeFrom(phone.getField('Search apps'), 0, 200);

    await expect(phone.getButton('Apps')).toBeVisible();
  });

  test('closes on a swipe down while the list is at the top', async ({ phone }) => {
    await phone.swipeFrom(LIST_POINT, 0, 200);

    await expect(phone.getButton('Apps')).toBeVisible();
  });

  test('stays open when a swipe down scrolls the list back', async ({ phone }) => {
    await phone.swipeFrom(LIST_POINT, 0, -150);
    await expect(phone.getButton('Authenticator')).not.toBeInViewport();

    await phone.swipeFrom(LIST_POINT, 0, 480);

    await expect(phone.getButton('Authenticator')).toBeInViewport();
  });

  test('closes on a second swipe down after scrolling back', async ({ phone }) => {
    await phone.swipeFrom(LIST_POINT, 0, -150);
    await phone.swipeFrom(LIST_POINT, 0, 480);

    await phone.swipeFrom(LIST_POINT, 0, 200);

    await expect(phone.getButton('Apps')).toBeVisible();
  });

  test('jumps to a tapped letter', async ({ phone, page }) => {
    await page.getByRole('slider').getByText('C').tap();

    await expect(phone.getButton('Books')).not.toBeInViewport();
    await expect(phone.getButton('Calculator')).toBeInViewport({ ratio: 0.9 });
  });

  test('follows a drag along the letter index', async ({ phone, page }) => {
    await phone.swipeFrom(page.getByRole('slider').getByText('A'), 0, 420);

    await expect(phone.getButton('2048')).toBeInViewport();
  });

  test('and Hidden apps have no accessibility violations', async ({ phone }) => {
    expect(await phone.listAccessibilityViolations()).toEqual([]);
    await phone.longPressOn(phone.getButton('Bank'));
    await phone.tapButton('Hide');

    await phone.tapButton('Hidden apps');

    await expect(phone.getButton('Unhide Bank')).toBeVisible();
    expect(await phone.listAccessibilityViolations()).toEqual([]);
  });
});

test('the Drawer keeps its scroll position after an app is hidden', async ({ phone, page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await phone.openScenario('noUserData');
  await phone.tapButton('Apps');
  await phone.longPressOn(phone.getButton('Bank'));

  await phone.tapButton('Hide');

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(phone.getButton('Books')).toBeInViewport();
});

test.describe('Home at 360x640 with every widget and 6 favorites', () => {
  test.use({ viewport: { width: 360, height: 640 } });
  test.beforeEach(({ phone }) => phone.openScenario('maxLimits'));

  test('fits above the toolbar', async ({ phone, page }) => {
    await expect(phone.getButton(/^Start/)).toBeVisible();

    const gap = await getVerticalGap(phone.getButton('Clips'), page.getByRole('toolbar'));

    expect(gap).toBeGreaterThanOrEqual(0);
  });

  test('shows Undo below the last widget', async ({ phone }) => {
    await phone.getButton(/^Log /).first().tap();

    expect(
      await getVerticalGap(phone.getButton(/^Start/), phone.getButton('Undo')),
    ).toBeGreaterThan(0);
  });

  test('moves nothing after a log and a completed task', async ({ phone, page }) => {
    const initialBox = await phone.getButton('Phone').boundingBox();

    await phone.getButton(/^Log /).first().tap();
    await page.locator('#root').getByRole('checkbox').first().tap();

    expect(await phone.getButton('Phone').boundingBox()).toEqual(initialBox);
  });
});
