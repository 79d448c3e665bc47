import { expect } from '@playwright/test';
import { test } from './phone';

test('Settings, About and Licenses have no accessibility violations', async ({ phone }) => {
  await phone.openScenario('noUserData');
  await phone.setPermission('exactAlarms', false);

  for (const buttonName of ['Settings', /^About/, /^Licenses/, /^SIL Open Font License/]) {
    await phone.tapButton(buttonName);
    expect(await phone.listAccessibilityViolations()).toEqual([]);
  }
});
