import { expect } from '@playwright/test';
import { PERMISSION_IDS } from '../../app/domain/permissions/permission';
import { answerSystemSettings } from './onboardingPage';
import { test } from './phone';

test('a first launch can grant every permission', async ({ phone, page }) => {
  await phone.openScenario('firstLaunch');
  await phone.tapButton('Get started');

  for (const stepId of PERMISSION_IDS) {
    await phone.tapButton('Grant');
    if (stepId === 'accessibility') {
      await phone.tapButton('Agree');
    }
    await answerSystemSettings(page, true);
    await phone.tapButton(/^(Continue|Finish)$/);
  }
  await phone.tapButton('Got it');

  await phone.tapButton('Settings');
  await expect(phone.getText('6 of 6 on')).toBeVisible();
});

test('Onboarding has no accessibility violations', async ({ phone }) => {
  await phone.openScenario('firstLaunch');

  for (const buttonName of ['Get started', ...PERMISSION_IDS.map(() => 'Skip'), 'Got it']) {
    expect(await phone.listAccessibilityViolations()).toEqual([]);
    await phone.tapButton(buttonName);
  }
});

test('a failed request scrolls its help into view at 360x640', async ({ phone, page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await phone.openScenario('firstLaunch');
  for (const buttonName of ['Get started', 'Skip', 'Skip', 'Skip', 'Grant']) {
    await phone.tapButton(buttonName);
  }

  await answerSystemSettings(page, false);

  await expect(phone.getButton('Open App info')).toBeInViewport({ ratio: 1 });
});
