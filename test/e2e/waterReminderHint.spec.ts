import { expect } from '@playwright/test';
import { test } from './phone';

const HINT_NAME = 'Remind me through the day';

test.use({ viewport: { width: 360, height: 640 } });

test('on a full Home the water reminder hint follows the snackbar', async ({ phone, page }) => {
  await phone.openScenario('sampleData');
  await page.evaluate(() => {
    const { habits, habitActions, settings } = window.tarnPreview.process.getState().runtime.stores;
    habitActions.setReminderTimes(habits.getState().data[0].id, []);
    settings.changeSettings({ dismissedHintIds: ['homeGestures'] });
  });
  await phone.tapButton('Log Water');
  await phone.getButton('Undo').waitFor();
  await expect(phone.getButton(HINT_NAME)).toBeHidden();

  await phone.advanceClock(5000);

  await expect(phone.getButton(HINT_NAME)).toBeVisible();
});
