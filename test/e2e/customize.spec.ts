import { expect } from '@playwright/test';
import { selectOption, WALLPAPER_POINT } from './customizePage';
import { test } from './phone';

test.describe('a long-press on Home', () => {
  test.beforeEach(({ phone }) => phone.openScenario('sampleData'));

  test('opens Customize from a widget, without pressing its button', async ({ phone }) => {
    await phone.longPressOn(phone.getButton(/^Start/));

    await expect(phone.getHeading('Customize')).toBeVisible();
    await phone.pressHome();
    await expect(phone.getButton(/^Start/)).toBeVisible();
  });

  test('opens only the menu of a favorite app', async ({ phone }) => {
    await phone.longPressOn(phone.getButton('Phone'));

    await expect(phone.getButton('App info')).toBeVisible();
    await expect(phone.getHeading('Customize')).toBeHidden();
  });
});

test.describe('Customize at 360x640', () => {
  test.use({ viewport: { width: 360, height: 640 } });
  test.beforeEach(async ({ phone }) => {
    await phone.openScenario('maxLimits');
    await phone.longPressOn(WALLPAPER_POINT);
  });

  test('has no accessibility violations', async ({ phone, page }) => {
    for (const tabName of ['Theme', 'Color', 'Font', 'Clock']) {
      await phone.selectTab(tabName);

      expect(await phone.listAccessibilityViolations()).toEqual([]);
    }
  });

  test('picks a color with a drag on the hue slider', async ({ phone, page }) => {
    await phone.selectTab('Color');

    await phone.swipeFrom(page.getByRole('slider', { name: 'Hue' }), 40, 0);

    await expect(phone.getField('Hex color')).toHaveValue(/^#\w{4}B4$/);
  });

  test('picks a color with a tap at the edge of a 48 dp touch target', async ({ phone, page }) => {
    await phone.selectTab('Color');

    await page.getByRole('slider', { name: 'Hue' }).tap({ position: { x: 160, y: 46 } });

    await expect(phone.getField('Hex color')).toHaveValue(/^#\w{4}B4$/);
  });

  test('scrolls the error of the hex field into view', async ({ phone, page }) => {
    await phone.selectTab('Color');
    await phone.getField('Hex color').fill('#12');

    await phone.getField('Hex color').press('Enter');

    await expect(phone.getText(/^Enter a color like/)).toBeInViewport({ ratio: 1 });
  });

  test('leaves room for every widget and favorite under the tallest clock', async ({
    phone,
    page,
  }) => {
    await phone.selectTab('Clock');

    await selectOption(page, 'Stacked');
    await phone.pressHome();

    const favoriteBox = await phone.getButton('Clips').boundingBox();
    const toolbarBox = await page.getByRole('toolbar').boundingBox();
    expect(favoriteBox.y + favoriteBox.height).toBeLessThanOrEqual(toolbarBox.y);
    await expect(phone.getButton(/^Start/)).toBeVisible();
  });
});
