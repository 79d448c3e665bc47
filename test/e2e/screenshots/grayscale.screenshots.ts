import { test } from '../phone';

test('grayscale card and schedule', async ({ phone, page }) => {
  await phone.openScenario('sampleData');
  await phone.tapButton('Wellbeing');
  await page.getByRole('switch', { name: 'Schedule' }).tap();
  await phone.tapButton('Edit schedule');
  await phone.saveScreenshot('grayscale-schedule');
  await phone.tapButton('Save');
  await phone.saveScreenshot('grayscale-card');
  await page.getByRole('switch', { name: 'Grayscale' }).tap();
  await phone.saveScreenshot('grayscale-on');
  await phone.setPermission('exactAlarms', false);
  await phone.tapButton('Edit schedule');
  await phone.tapButton(/^End/);
  await phone.confirmPicker('22:00');
  await phone.saveScreenshot('grayscale-schedule-invalid');
});

test('grayscale setup and the guide', async ({ phone, page }) => {
  await phone.openScenario('noUserData');
  await phone.setPermission('grayscale', false);
  await phone.tapButton('Wellbeing');
  await page.getByRole('switch', { name: 'Grayscale' }).tap();
  await page.getByRole('switch', { name: 'Schedule' }).scrollIntoViewIfNeeded();
  await phone.saveScreenshot('grayscale-refused');
  await phone.tapButton(/^Set up grayscale/);
  await phone.saveScreenshot('grayscale-setup');

  await phone.tapButton('Read the full guide');
  await phone.saveScreenshot('guide-topic');
  await phone
    .getButton('Copy command')
    .evaluate((button) => button.scrollIntoView({ block: 'center' }));
  await phone.saveScreenshot('guide-topic-command');
  await phone.tapButton('All topics');
  await phone.saveScreenshot('guide-list');
  await phone.getField('Search the guide').fill('zebra');
  await phone.saveScreenshot('guide-no-results');
  await phone.tapButton('Show all topics');
  await phone.tapButton(/^Screen time/);
  await phone.saveScreenshot('guide-screen-time');

  await phone.tapButton('Open Wellbeing');
  await page.evaluate(() => window.tarnPreview.device.grayscale.setZenRuleSupported(false));
  await phone.tapButton(/^Set up grayscale/);
  await phone.saveScreenshot('grayscale-setup-adb');
  await phone.setPermission('grayscale', true);
  await phone.saveScreenshot('grayscale-setup-done');
});

test('a gray phone beside the control panel', async ({ phone, page }) => {
  await page.setViewportSize({ width: 1000, height: 950 });
  await phone.openScenario('sampleData');
  await page.getByLabel('Android version').selectOption('Android 14 or older');
  await phone.tapButton('Wellbeing');
  await page.getByRole('switch', { name: 'Grayscale' }).tap();
  await phone.pressHome();
  await phone.saveScreenshot('grayscale-preview');
});
