import { STATIC_WALLPAPER_IDS } from '../../../app/domain/wallpapers/wallpaperSettings';
import { choosePhoto, openWallpaperPicker } from '../customizePage';
import { test } from '../phone';

test('Home with each static wallpaper', async ({ phone, page }) => {
  await phone.openScenario('sampleData');
  for (const wallpaperId of STATIC_WALLPAPER_IDS) {
    await page.evaluate((id) => {
      const { settings } = window.tarnPreview.process.getState().runtime.stores;
      settings.changeSettings({ wallpaper: { kind: 'static', id } });
    }, wallpaperId);
    await phone.saveScreenshot(`wallpapers-home-${wallpaperId}`);
  }
});

test('picker and photo', async ({ phone, page }) => {
  await phone.openScenario('sampleData');
  await openWallpaperPicker(phone);
  await phone.saveScreenshot('wallpapers-picker');
  await choosePhoto(phone, page, 'package.json');
  await phone.getText(/^That photo could not be used/).waitFor();
  await phone.saveScreenshot('wallpapers-photo-error');
  await phone.advanceClock(5000);
  await choosePhoto(phone, page, 'assets/icon.png');
  await phone.getButton('Change photo').scrollIntoViewIfNeeded();
  await phone.saveScreenshot('wallpapers-photo-selected');
  await phone.pressHome();
  await phone.saveScreenshot('wallpapers-photo-home');
});
