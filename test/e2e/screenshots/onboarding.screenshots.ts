import { PERMISSION_IDS } from '../../../app/domain/permissions/permission';
import { answerSystemSettings } from '../onboardingPage';
import { test } from '../phone';

test('every step', async ({ phone }) => {
  await phone.openScenario('firstLaunch');
  await phone.saveScreenshot('onboarding-welcome');
  await phone.tapButton('Get started');
  for (const stepId of PERMISSION_IDS) {
    await phone.saveScreenshot(`onboarding-${stepId}`);
    await phone.tapButton('Skip');
  }
  await phone.saveScreenshot('onboarding-gestures');
});

test('granted, failed and adb states', async ({ phone, page }) => {
  await phone.openScenario('firstLaunch');
  await page.evaluate(() => window.tarnPreview.device.grayscale.setZenRuleSupported(false));
  await phone.tapButton('Get started');
  await phone.setPermission('homeRole', true);
  await phone.saveScreenshot('onboarding-granted');
  await phone.tapButton('Continue');
  await phone.tapButton('Skip');
  await phone.tapButton('Skip');
  await phone.tapButton('Grant');
  await answerSystemSettings(page, false);
  await phone.saveScreenshot('onboarding-restricted');
  await phone.tapButton('Skip');
  await phone.tapButton('Skip');
  await phone.saveScreenshot('onboarding-adb');
});
