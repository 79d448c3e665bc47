import { selectOption, WALLPAPER_POINT } from '../customizePage';
import { test } from '../phone';

/** Has wide digits, and the longest phrase of the word clock. */
const WIDEST_TIME = '2027-01-20T00:27';

test('customize tabs', async ({ phone, page }) => {
  await phone.openScenario('sampleData');
  await phone.longPressOn(WALLPAPER_POINT);
  for (const tabName of ['Theme', 'Font', 'Clock', 'Color']) {
    await phone.selectTab(tabName);
    await phone.saveScreenshot(`customize-${tabName.toLowerCase()}`);
  }
  await phone.getField('Hex color').fill('#FFEE88');
  await phone.getField('Hex color').fill('#12');
  await phone.getField('Hex color').press('Enter');
  await phone.saveScreenshot('customize-color-messages');
});

test('home on a dark wallpaper with Auto', async ({ phone, page }) => {
  await phone.openScenario('sampleData');
  await phone.longPressOn(WALLPAPER_POINT);
  await page.getByRole('switch', { name: 'Auto' }).tap();
  await phone.selectTab('Clock');
  await selectOption(page, 'Stacked');
  await phone.selectTab('Wallpaper');
  await selectOption(page, 'Aurora');
  await phone.pressHome();
  await phone.saveScreenshot('home-auto');
});

for (const tabName of ['Theme', 'Font', 'Clock']) {
  test(`home with each option of ${tabName}`, async ({ phone, page }) => {
    test.slow();
    await phone.openScenario('sampleData', WIDEST_TIME);
    await phone.longPressOn(WALLPAPER_POINT);
    await phone.selectTab(tabName);
    const optionNames = await page
      .getByRole('radio')
      .evaluateAll((options) => options.map((option) => option.ariaLabel));
    for (const optionName of optionNames) {
      await phone.selectTab(tabName);
      await selectOption(page, optionName);
      await phone.pressHome();
      await phone.saveScreenshot(
        `home-${tabName}-${optionName}`.toLowerCase().replaceAll(' ', '-'),
      );
      await phone.longPressOn(WALLPAPER_POINT);
    }
  });
}
