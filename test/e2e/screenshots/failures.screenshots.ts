import { test } from '../phone';

test('failure banner', async ({ phone, page }) => {
  await phone.openScenario('sampleData');
  await page.evaluate(() => {
    window.tarnPreview.device.keyValueStorage.failNextRead('habitLogs/2027-01');
    window.tarnPreview.restartProcess();
  });
  await phone.saveScreenshot('failure-read');
});

test('recovery screen', async ({ phone, page }) => {
  await phone.openScenario('sampleData');
  await page.evaluate(() => {
    window.tarnPreview.device.keyValueStorage.getItem = () => new Promise(() => {});
    window.tarnPreview.restartProcess();
  });
  await phone.getButton('Restart Tarn').waitFor();
  await phone.saveScreenshot('failure-recovery');
});
