import { SNACKBAR_DURATION_MS } from '../../../app/stores/snackbarStore';
import { downloadBackup, pickBackupFile } from '../backupPage';
import { test } from '../phone';

test('backup, restore, reset and the snapshot offer', async ({ page, phone }) => {
  await phone.openScenario('sampleData');
  await phone.tapButton('Settings');
  const backupPath = await downloadBackup(page);
  await phone.advanceClock(SNACKBAR_DURATION_MS);
  await pickBackupFile(page, backupPath);
  await phone.saveScreenshot('backup-restore');
  await phone.tapButton('Cancel');

  await pickBackupFile(page, 'package.json');
  await phone.saveScreenshot('backup-refused');
  await phone.tapButton('OK');

  await phone.tapButton(/^Reset/);
  await phone.saveScreenshot('backup-reset');
  await phone.tapButton('Cancel');

  await page.evaluate(() => {
    const { files, lifecycle } = window.tarnPreview.device;
    files.isDiskFull = true;
    lifecycle.setActive(false);
    lifecycle.setActive(true);
  });
  await phone.getButton(/^Reset/).scrollIntoViewIfNeeded();
  await phone.saveScreenshot('backup-snapshot-failed');

  await page.evaluate(() => (window.tarnPreview.device.files.isDiskFull = false));
  await phone.tapButton('Retry safety copy');
  await phone.getButton('Retry safety copy').waitFor({ state: 'detached' });
  await page.evaluate(() => window.tarnPreview.device.keyValueStorage.valuesByKey.clear());
  await page.reload();
  await phone.getButton('Restore safety copy').waitFor();
  await phone.saveScreenshot('backup-snapshot-offer');
});
