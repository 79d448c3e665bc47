import { expect } from '@playwright/test';
import { openBlockedApp } from './blockingPage';
import { test } from './phone';

test.beforeEach(({ phone }) => phone.openScenario('sampleData'));

test('the block list has no accessibility violations', async ({ phone }) => {
  await phone.tapButton('Focus');

  await phone.tapButton(/Block list/);

  expect(await phone.listAccessibilityViolations()).toEqual([]);
});

test('the block screen has no accessibility violations', async ({ phone, page }) => {
  await openBlockedApp(page);

  await expect(phone.getHeading('Clips can wait')).toBeVisible();
  expect(await phone.listAccessibilityViolations()).toEqual([]);
});

test('the disclosure has no accessibility violations', async ({ phone }) => {
  await phone.setPermission('accessibility', false);
  await phone.tapButton('Focus');

  await phone.tapButton('Turn on the accessibility service');

  expect(await phone.listAccessibilityViolations()).toEqual([]);
});
