import { test } from '../phone';

test('Settings and About', async ({ phone }) => {
  await phone.openScenario('noUserData');
  await phone.setPermission('exactAlarms', false);
  await phone.setPermission('grayscale', false);
  await phone.tapButton('Settings');
  await phone.saveScreenshot('settings');
  await phone.tapButton(/^Run setup again/);
  await phone.saveScreenshot('settings-onboarding');
  await phone.tapButton('Close');
  await phone.getButton(/^About/).scrollIntoViewIfNeeded();
  await phone.saveScreenshot('settings-end');
  await phone.tapButton(/^About/);
  await phone.saveScreenshot('settings-about');
  await phone.tapButton(/^Licenses/);
  await phone.saveScreenshot('settings-licenses');
  await phone.tapButton(/^SIL Open Font License/);
  await phone.saveScreenshot('settings-license-text');
});

test('help and the Guide', async ({ phone }) => {
  await phone.openScenario('noUserData');
  await phone.tapButton('Settings');
  await phone.tapButton(/^Permission won’t turn on/);
  await phone.saveScreenshot('settings-restricted');
  await phone.pressHome();
  await phone.tapButton('Settings');
  await phone.tapButton('Guide');
  await phone.saveScreenshot('settings-guide');
  await phone.tapButton(/^Late reminders/);
  await phone.saveScreenshot('settings-guide-topic');
});
