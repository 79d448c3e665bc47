import { openBlockedApp } from '../blockingPage';
import { test } from '../phone';

test('block list', async ({ phone, page }) => {
  await phone.openScenario('sampleData');
  await phone.tapButton('Focus');
  await page.getByRole('switch', { name: 'Block apps' }).tap();
  await phone.tapButton(/Block list/);
  await phone.saveScreenshot('block-list-disabled');
  await phone.tapButton('Turn on blocking');
  await phone.saveScreenshot('block-list');
  await phone.getField('Search apps').fill('ne');
  await phone.saveScreenshot('block-list-search');
  await phone.getField('Search apps').fill('zebra');
  await phone.saveScreenshot('block-list-no-match');
  await page.evaluate(() => {
    window.tarnPreview.device.installedApps.setListFailing(true);
    window.tarnPreview.restartProcess();
  });
  await phone.tapButton('Focus');
  await phone.tapButton(/Block list/);
  await phone.saveScreenshot('block-list-failed');
});

test('block screen', async ({ phone, page }) => {
  await phone.openScenario('sampleData');
  await openBlockedApp(page, 448_000);
  await phone.saveScreenshot('blocked-app');
  await phone.advanceClock(1_200_000);
  await phone.saveScreenshot('blocked-app-ended');
});

test('accessibility disclosure', async ({ phone, page }) => {
  await phone.openScenario('sampleData');
  await phone.setPermission('accessibility', false);
  await phone.tapButton('Focus');
  await phone.getButton('Turn on the accessibility service').scrollIntoViewIfNeeded();
  await phone.saveScreenshot('blocking-unavailable');
  await phone.tapButton('Start focus');
  await phone.saveScreenshot('blocking-stopped');
  await phone.tapButton('Turn on the accessibility service');
  await phone.saveScreenshot('disclosure');
  await phone.tapButton('Agree');
  await phone.pressBack();
  await phone.saveScreenshot('disclosure-failed');
});

test('longest app name', async ({ phone, page }) => {
  await phone.openScenario('maxLimits');
  await page.evaluate(() => {
    const { stores } = window.tarnPreview.process.getState().runtime;
    stores.focusConfig.changeConfig({ blockEnabled: true });
    stores.focusSession.startSession();
    stores.launchRequest.submitRequest({ type: 'focus' });
  });
  await phone.tapButton(/apps? blocked/);
  await phone.getField('Search apps').fill('re');
  await page.getByRole('checkbox', { name: /^Regional/ }).tap();
  await phone.saveScreenshot('block-list-max');
  await page.evaluate(() => {
    const { installedApps } = window.tarnPreview.device;
    return installedApps.launch(
      installedApps.getApps().find((app) => app.label.startsWith('Regional')),
    );
  });
  await phone.saveScreenshot('blocked-app-max');
});
