import { MS_PER_MINUTE } from '../../../app/domain/time/timeOfDay';
import { test } from '../phone';

test('focus session', async ({ phone }) => {
  await phone.openScenario('sampleData');
  await phone.tapButton('Focus');
  await phone.saveScreenshot('focus-setup');
  await phone.tapButton('Start focus');
  await phone.advanceClock(25 * MS_PER_MINUTE);
  await phone.saveScreenshot('focus-awaiting');
  await phone.tapButton('Start break');
  await phone.advanceClock(MS_PER_MINUTE);
  await phone.saveScreenshot('focus-break');
  await phone.advanceClock(4 * MS_PER_MINUTE);
  await phone.tapButton('Start work');
  await phone.advanceClock(7.45 * MS_PER_MINUTE);
  await phone.saveScreenshot('focus-running');
  await phone.tapButton('Pause');
  await phone.saveScreenshot('focus-paused');
  await phone.tapButton('Change durations');
  await phone.saveScreenshot('focus-durations');
  await phone.tapButton('Done');
  await phone.tapButton('Stop');
  await phone.saveScreenshot('focus-stop');
  await phone.tapButton('Stop session');
  await phone.saveScreenshot('focus-summary');
});

test('focus widget, limits and denied permissions', async ({ phone }) => {
  await phone.openScenario('sampleData');
  await phone.tapButton('Focus');
  await phone.getField('Work').fill('120');
  await phone.getField('Rounds').fill('11');
  await phone.saveScreenshot('focus-setup-invalid');
  await phone.getField('Rounds').fill('10');
  await phone.tapButton('Start focus');
  await phone.setPermission('notifications', false);
  await phone.setPermission('exactAlarms', false);
  await phone.saveScreenshot('focus-denied');
  await phone.pressHome();
  await phone.advanceClock(40 * MS_PER_MINUTE);
  await phone.saveScreenshot('focus-widget-running');
  await phone.advanceClock(80 * MS_PER_MINUTE);
  await phone.saveScreenshot('focus-widget-awaiting');
});
