import { expect } from '@playwright/test';
import { test } from './phone';

const BUTTON_NAMES_BY_VIEW = {
  'grayscale schedule': ['Edit schedule'],
  'grayscale setup': [/^Set up grayscale/],
  'guide topic': [/^Set up grayscale/, 'Read the full guide'],
  'guide list': [/^Set up grayscale/, 'Read the full guide', 'All topics'],
};

for (const [view, buttonNames] of Object.entries(BUTTON_NAMES_BY_VIEW)) {
  test(`the ${view} has no accessibility violations`, async ({ phone, page }) => {
    await phone.openScenario('noUserData');
    await phone.setPermission('grayscale', false);
    await phone.tapButton('Wellbeing');
    await page.getByRole('switch', { name: 'Schedule' }).tap();

    for (const name of buttonNames) {
      await phone.tapButton(name);
    }

    expect(await phone.listAccessibilityViolations()).toEqual([]);
  });
}
