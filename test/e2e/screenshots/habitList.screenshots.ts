import { SNACKBAR_DURATION_MS } from '../../../app/stores/snackbarStore';
import { test } from '../phone';

test('a new user', async ({ phone, page }) => {
  await phone.openScenario('noUserData');
  await phone.tapButton('Log Water');
  await phone.saveScreenshot('habits-home-hint');
  await phone.tapButton('Habits');
  await phone.advanceClock(SNACKBAR_DURATION_MS);
  await phone.saveScreenshot('habits-new');
  await page.getByRole('radio', { name: /^Yesterday/ }).tap();
  await phone.saveScreenshot('habits-before-start');
});

test('months of use', async ({ phone, page }) => {
  await phone.openScenario('sampleData');
  await phone.saveScreenshot('habits-home');
  await phone.tapButton('Habits');
  await phone.saveScreenshot('habits-today');
  await page.getByRole('radio', { name: /^Yesterday/ }).tap();
  await phone.saveScreenshot('habits-past');
  await phone.longPressOn(phone.getButton(/^Water, /));
  await phone.tapButton('Decrease Water');
  await phone.saveScreenshot('habits-day-sheet');
  await phone.getField('Count').fill('2.5');
  await phone.tapButton('Save');
  await phone.advanceClock(SNACKBAR_DURATION_MS);
  await phone.saveScreenshot('habits-day-sheet-error');
  await phone.getField('Count').fill('3');
  await phone.tapButton('Skip day');
  await phone.advanceClock(SNACKBAR_DURATION_MS);
  await phone.tapButton(/^Not scheduled/);
  await phone.saveScreenshot('habits-unscheduled');
  await phone.tapButton('Log Read');
  await phone.swipeFrom(page.getByRole('radio', { name: /^Friday,? 15 January/ }), 280, 0);
  await phone.saveScreenshot('habits-scrolled');
  await phone.advanceClock(SNACKBAR_DURATION_MS);
  await phone.tapButton('Reorder habits');
  await phone.saveScreenshot('habits-order');
  await phone.tapButton(/^Move Read/);
  await phone.saveScreenshot('habits-order-sheet');
});

test('100 habits', async ({ phone }) => {
  await phone.openScenario('maxLimits');
  await phone.saveScreenshot('habits-home-max');
  await phone.tapButton('Habits');
  await phone.tapButton('New habit');
  await phone.saveScreenshot('habits-max');
  await phone.tapButton('Reorder habits');
  await phone.advanceClock(SNACKBAR_DURATION_MS);
  await phone.saveScreenshot('habits-order-max');
});

test('nothing scheduled', async ({ phone }) => {
  await phone.openScenario('noUserData');
  await phone.tapButton(/^Water, /);
  await phone.tapButton('Edit Water');
  await phone.tapButton(/^Pause/);
  await phone.pressHome();
  await phone.advanceClock(SNACKBAR_DURATION_MS);
  await phone.saveScreenshot('habits-home-rest');
  await phone.tapButton('No habits scheduled today');
  await phone.saveScreenshot('habits-rest');
});

test('habits that failed to load', async ({ phone, page }) => {
  await phone.openScenario('noUserData');
  await page.evaluate(() => {
    window.tarnPreview.device.keyValueStorage.failNextRead('habits');
    window.tarnPreview.restartProcess();
  });
  await phone.tapButton('Your habits didn’t load');
  await phone.saveScreenshot('habits-failed');
});

test('a log that failed to load', async ({ phone, page }) => {
  await phone.openScenario('sampleData');
  await page.evaluate(() => {
    window.tarnPreview.device.keyValueStorage.failNextRead('habitLogs/2027-01');
    window.tarnPreview.restartProcess();
  });
  await phone.getButton('Retry').waitFor();
  await phone.saveScreenshot('habits-log-failed-home');
  await phone.tapButton('Habits');
  await phone.saveScreenshot('habits-log-failed');
  await phone.tapButton('Water, Not loaded');
  await phone.saveScreenshot('habits-log-failed-detail');
});
