import type { Page } from '@playwright/test';
import type { Settings } from '../../../app/domain/settings/settings';
import { encodeValue } from '../../../app/storage/envelope';
import { createOnboardedSettings } from '../../fixtures/settings';
import { test } from '../phone';

function restartWithSettings(page: Page, changes: Partial<Settings>) {
  return page.evaluate(
    async (value) => {
      await window.tarnPreview.device.keyValueStorage.multiSet([['settings', value]]);
      window.tarnPreview.restartProcess();
    },
    encodeValue({ ...createOnboardedSettings(), ...changes }),
  );
}

test('sample data', async ({ phone, page }) => {
  await phone.openScenario('sampleData');
  await phone.saveScreenshot('launcher-home');
  await phone.longPressOn(phone.getButton('Messages'));
  await phone.saveScreenshot('launcher-favorite-sheet');
  await phone.tapButton('Rename');
  await phone.getField('App name').fill('Texts');
  await phone.tapButton('Save name');
  await phone.longPressOn(phone.getButton('Texts'));
  await phone.tapButton('Rename');
  await phone.getField('App name').fill('');
  await phone.tapButton('Save name');
  await phone.saveScreenshot('launcher-rename');
  await phone.tapButton(/^Restore original name/);

  await phone.tapButton(/^Start/);
  await phone.tapButton('Apps');
  await phone.saveScreenshot('launcher-drawer');
  await phone.longPressOn(phone.getButton('Calendar, Work'));
  await phone.saveScreenshot('launcher-app-sheet');
  await phone.tapButton('Hide');
  await phone.getField('Search apps').fill('ta');
  await phone.saveScreenshot('launcher-search');
  await phone.advanceClock(5000);
  await phone.getField('Search apps').fill('zebra');
  await phone.saveScreenshot('launcher-no-match');

  await restartWithSettings(page, {
    widgets: { habits: false, tasks: false, focus: true },
    isToolbarVisible: false,
  });
  await phone.saveScreenshot('launcher-home-minimal');
  await phone.swipeFrom({ x: 180, y: 560 }, 0, -250);
  await phone.swipeFrom(page.getByRole('slider'), 0, 240);
  await phone.getButton('Hidden apps').scrollIntoViewIfNeeded();
  await phone.saveScreenshot('launcher-drawer-end');
  await phone.tapButton('Hidden apps');
  await phone.saveScreenshot('launcher-hidden');
  await phone.getButton('Unhide Calendar').first().tap();
  await phone.saveScreenshot('launcher-hidden-empty');
});

test('limits', async ({ phone, page }) => {
  await phone.openScenario('maxLimits');
  await phone.tapButton(/^Start/);
  await phone.saveScreenshot('launcher-home-max');
  await phone.getButton(/^Log /).first().tap();
  await phone.saveScreenshot('launcher-home-undo');
  await phone.advanceClock(5000);
  await phone.tapButton('Apps');
  await page.getByRole('slider').getByText('R').hover();
  await page.mouse.down();
  await phone.saveScreenshot('launcher-drawer-scrubbing');
});

test('new user and failures', async ({ phone, page }) => {
  await phone.openScenario('noUserData');
  await phone.saveScreenshot('launcher-home-new');
  await restartWithSettings(page, { use24h: false });
  await phone.tapButton('Log Water');
  await phone.saveScreenshot('launcher-home-first-log');

  await page.evaluate(() => {
    window.tarnPreview.device.installedApps.setListFailing(true);
    window.tarnPreview.restartProcess();
  });
  await phone.tapButton('Apps');
  await phone.saveScreenshot('launcher-drawer-failed');

  await page.evaluate(() => {
    window.tarnPreview.device.installedApps.list = () => new Promise(() => {});
    window.tarnPreview.restartProcess();
  });
  await phone.tapButton('Apps');
  await phone.saveScreenshot('launcher-drawer-loading');
});
