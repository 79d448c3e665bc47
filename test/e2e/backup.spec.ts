import { expect } from '@playwright/test';
import { downloadBackup, pickBackupFile } from './backupPage';
import { test } from './phone';

test('a backup file carries the tasks to another phone', async ({ page, phone }) => {
  const readStoredTasks = () =>
    page.evaluate(() =>
      JSON.parse(window.tarnPreview.device.keyValueStorage.valuesByKey.get('tasks')),
    );
  await phone.openScenario('sampleData');
  const expectedTasks = await readStoredTasks();
  await phone.tapButton('Settings');
  const backupPath = await downloadBackup(page);
  await phone.openScenario('noUserData');
  await phone.tapButton('Settings');

  await pickBackupFile(page, backupPath);
  await phone.tapButton('Replace my data');

  await expect(phone.getText('Your data is restored.')).toBeVisible();
  expect(await readStoredTasks()).toEqual(expectedTasks);
});

test('the restore sheet has no accessibility violations', async ({ page, phone }) => {
  await phone.openScenario('sampleData');
  await phone.tapButton('Settings');

  await pickBackupFile(page, await downloadBackup(page));

  expect(await phone.listAccessibilityViolations()).toEqual([]);
});
