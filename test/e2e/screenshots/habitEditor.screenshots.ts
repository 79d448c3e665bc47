import { test } from '../phone';

test('new habit', async ({ page, phone }) => {
  await phone.openScenario('noUserData');
  await phone.tapButton('Habits');
  await phone.tapButton('New habit');
  await phone.saveScreenshot('habit-editor-empty');

  await phone.getField('Amount').fill('101');
  await phone.getField('Unit').clear();
  await phone.tapButton('Save habit');
  await phone.saveScreenshot('habit-editor-errors');

  await page.getByRole('radio', { name: 'Stretch' }).tap();
  await phone.tapButton('Spread over the day');
  await phone.saveScreenshot('habit-editor-spread');
  await phone.getField('How many').fill('11');
  await phone.saveScreenshot('habit-editor-spread-error');
  await phone.getField('How many').fill('3');
  await phone.tapButton('Use these times');
  await phone.saveScreenshot('habit-editor-filled');

  await phone.tapButton('Close');
  await phone.saveScreenshot('habit-editor-discard');

  await phone.pressHome();
  await phone.tapButton('Habits');
  await phone.tapButton('New habit');
  await phone.saveScreenshot('habit-editor-restored');

  await phone.setPermission('notifications', false);
  await phone.setPermission('exactAlarms', false);
  await phone.getHeading('Look').scrollIntoViewIfNeeded();
  await phone.saveScreenshot('habit-editor-denied');
});

test('existing habits', async ({ page, phone }) => {
  await phone.openScenario('sampleData');
  await phone.tapButton('Habits');
  await phone.tapButton(/^Water,/);
  await phone.tapButton('Edit Water');
  await phone.saveScreenshot('habit-editor-water');
  await phone.selectTab('fl oz');
  await phone.saveScreenshot('habit-editor-water-fl-oz');

  await phone.pressHome();
  await phone.tapButton('Habits');
  await phone.tapButton(/^Read,/);
  await phone.tapButton('Edit Read');
  await phone.tapButton('Delete habit');
  await phone.saveScreenshot('habit-editor-delete');
  await phone.tapButton('Keep');
  await phone.saveScreenshot('habit-editor-manage');
  await phone.tapButton(/^Pause habit/);
  await phone.saveScreenshot('habit-editor-paused');

  await phone.getField('Name').fill('Read something wonderful before bedtime📚');
  await phone.getField('Unit').fill('well-written chapter');
  await phone.getField('Amount').fill('100');
  await phone.tapButton('Spread over the day');
  await phone.getField('How many').fill('10');
  await phone.tapButton('Use these times');
  await phone.saveScreenshot('habit-editor-max-limits');
  await phone.tapButton('Add a time');
  await phone.saveScreenshot('habit-editor-reminder-limit');
});
