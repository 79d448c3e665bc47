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

test('the countdown stays in position as the seconds change', async ({ phone }) => {
  await phone.tapButton('Start focus');
  await phone.advanceClock(11_000);
  const initialBox = await phone.getText(/^24:4\d$/).boundingBox();

  await phone.advanceClock(30_000);

  const laterBox = await phone.getText(/^24:1\d$/).boundingBox();
  expect(laterBox.x).toBe(initialBox.x);
});
