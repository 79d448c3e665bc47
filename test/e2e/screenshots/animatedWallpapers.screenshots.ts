import { ANIMATED_WALLPAPER_IDS } from '../../../app/domain/wallpapers/wallpaperSettings';
import { test } from '../phone';

// Software WebGL is too slow to animate, and a still makes the screenshots repeatable.
test.beforeEach(({ page }) => page.emulateMedia({ reducedMotion: 'reduce' }));

function selectWallpaper(page, id) {
  return page.evaluate(
    (wallpaper) =>
      window.tarnPreview.process.getState().runtime.stores.settings.changeSettings({ wallpaper }),
    { kind: 'animated', id },
  );
}

test('Home with each animated wallpaper', async ({ page, phone }) => {
  await phone.openScenario('sampleData');
  for (const id of ANIMATED_WALLPAPER_IDS) {
    await selectWallpaper(page, id);
    await phone.saveScreenshot(`animated-${id}`);
  }
});

for (const [name, time] of Object.entries({
  dawn: '06:20',
  sunrise: '06:45',
  sunset: '18:50',
  dusk: '19:05',
  night: '23:30',
})) {
  test(`Home with day and night at ${name}`, async ({ page, phone }) => {
    await phone.openScenario('sampleData', `2027-01-21T${time}`);
    await selectWallpaper(page, 'dayAndNight');
    await phone.saveScreenshot(`animated-dayAndNight-${name}`);
  });
}
