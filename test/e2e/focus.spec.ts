import { expect } from '@playwright/test';
import { test } from './phone';

test.beforeEach(async ({ phone }) => {
  await phone.openScenario('sampleData');
  await phone.tapButton('Focus');
});

test('Focus setup has no accessibility violations', async ({ phone }) => {
  expect(await phone.listAccessibilityViolations()).toEqual([]);
});

test('the running timer has no accessibility violations', async ({ phone }) => {
  await phone.tapButton('Start focus');

  expect(await phone.listAccessibilityViolations()).toEqual([]);
});
