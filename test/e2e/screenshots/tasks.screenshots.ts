import { MS_PER_MINUTE } from '../../../app/domain/time/timeOfDay';
import { test } from '../phone';

const BELL_LABEL = /needs? attention$/;
const WORK_DURATION_MS = 25 * MS_PER_MINUTE;

test('tasks and bell with sample data', async ({ phone, page }) => {
  await phone.openScenario('sampleData');
  await phone.saveScreenshot('tasks-widget');
  await phone.tapButton('Start focus');
  await phone.advanceClock(WORK_DURATION_MS);
  await phone.tapButton(BELL_LABEL);
  await phone.tapButton('Complete Book train tickets');
  await phone.saveScreenshot('bell');
  await phone.tapButton('Undo');
  await phone.tapButton(/^Pay the electricity bill,/);
  await phone.saveScreenshot('tasks-editor');
  await phone.getField('Title').fill('Pay the gas bill');
  await phone.tapButton('Cancel');
  await phone.saveScreenshot('tasks-discard');
  await phone.tapButton('Discard');
  await phone.saveScreenshot('tasks');
  await phone.swipeFrom(page.getByRole('checkbox', { name: 'Oil the bike chain' }), -150, 0);
  await phone.getField('New task').fill('Buy stamps');
  await phone.tapButton('Due date: No date');
  await phone.saveScreenshot('tasks-due-date');
});

test('tasks empty, all done and failed', async ({ phone, page }) => {
  await phone.openScenario('noUserData');
  await phone.saveScreenshot('tasks-widget-empty');
  await phone.tapButton('Add a task');
  await phone.saveScreenshot('tasks-empty');
  await phone.getField('New task').fill('Buy stamps');
  await phone.tapButton('Add task');
  await page.getByRole('checkbox', { name: 'Buy stamps' }).tap();
  await phone.saveScreenshot('tasks-all-done');
  await page.evaluate(() => {
    window.tarnPreview.device.keyValueStorage.failNextRead('tasks');
    window.tarnPreview.restartProcess();
  });
  await phone.tapButton('Your tasks didn’t load');
  await phone.saveScreenshot('tasks-failed');
});

test('tasks and bell at the limit', async ({ phone }) => {
  await phone.openScenario('maxLimits');
  await phone.saveScreenshot('tasks-widget-max');
  await phone.tapButton(BELL_LABEL);
  await phone.getButton(/more in Tasks$/).scrollIntoViewIfNeeded();
  await phone.saveScreenshot('bell-max');
  await phone.tapButton(/more in Tasks$/);
  await phone.getField('New task').fill('Buy stamps');
  await phone.tapButton('Add task');
  await phone.saveScreenshot('tasks-max');
});
