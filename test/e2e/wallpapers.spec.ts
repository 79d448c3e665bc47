import { expect } from '@playwright/test';
import { choosePhoto, openWallpaperPicker } from './customizePage';
import { test } from './phone';

test('the wallpaper picker with a photo has no accessibility violations', async ({
  phone,
  page,
}) => {
  await phone.openScenario('noUserData');
  await openWallpaperPicker(phone);

  await choosePhoto(phone, page, 'assets/icon.png');

  await expect(page.getByRole('radio', { name: 'Photo' })).toBeChecked();
  expect(await phone.listAccessibilityViolations()).toEqual([]);
});
