import { test } from '../phone';

test('screen time periods', async ({ phone, page }) => {
  await phone.openScenario('sampleData');
  await phone.tapButton('Wellbeing');
  await phone.saveScreenshot('usage-day');
  await phone.tapButton(/^03:00 to/);
  await phone.saveScreenshot('usage-day-selected');
  await phone.selectTab('Week');
  await phone.saveScreenshot('usage-week');
  await phone.tapButton(/^Saturday/);
  await phone.saveScreenshot('usage-week-selected');
  await phone.selectTab('Month');
  await phone.saveScreenshot('usage-month');
});

test('screen time states', async ({ phone, page }) => {
  await phone.openScenario('maxLimits');
  await phone.tapButton('Wellbeing');
  await phone.selectTab('Month');
  await phone.tapButton(/^Show all/);
  await page.getByRole('group', { name: /%/ }).nth(10).scrollIntoViewIfNeeded();
  await phone.saveScreenshot('usage-max-limits');

  await page.evaluate(() => window.tarnPreview.device.usageSource.delayNextQuery(60_000));
  await phone.selectTab('Day');
  await phone.saveScreenshot('usage-loading');
  await phone.advanceClock(5000);
  await phone.saveScreenshot('usage-slow');

  await page.evaluate(() =>
    window.tarnPreview.device.usageSource.setHistory((nowMs) => ({
      events: [74, 72, 49, 48].map((hoursAgo, index) => ({
        eventType: 1 + (index % 2),
        packageName: 'com.example.clips',
        timestampMs: nowMs - hoursAgo * 3_600_000,
      })),
    })),
  );
  await phone.selectTab('Week');
  await phone.saveScreenshot('usage-week-partial');
  await phone.selectTab('Day');
  await phone.saveScreenshot('usage-empty');

  await page.evaluate(() => window.tarnPreview.device.usageSource.failNextQuery());
  await phone.selectTab('Week');
  await phone.saveScreenshot('usage-failed');

  await phone.setPermission('usageAccess', false);
  await phone.saveScreenshot('usage-denied');
  await phone.tapButton('Grant usage access');
  await phone.pressBack();
  await phone.saveScreenshot('usage-restricted');
});
