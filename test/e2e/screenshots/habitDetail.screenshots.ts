import { openHabitDetail } from '../habitDetailPage';
import { test } from '../phone';

test('habit detail', async ({ phone, page }) => {
  await phone.openScenario('sampleData');
  await openHabitDetail(page, 'Read');
  await phone.saveScreenshot('detail');
  await page.getByRole('img', { name: 'Past year' }).scrollIntoViewIfNeeded();
  await phone.saveScreenshot('detail-history');
  await phone.tapButton('Previous month');
  await phone.tapButton('Previous month');
  await phone.saveScreenshot('detail-earlier-month');
  await phone.tapButton('Complete today');
  await phone.saveScreenshot('detail-done');
  await openHabitDetail(page, 'Stretch');
  await phone.tapButton('Edit or skip today');
  await phone.tapButton('Skip day');
  await phone.saveScreenshot('detail-skipped');
  await phone.tapButton('Undo');
  await openHabitDetail(page, 'Call family');
  await phone.saveScreenshot('detail-unscheduled');
  await page.evaluate(() => {
    const { habits, habitActions } = window.tarnPreview.process.getState().runtime.stores;
    habitActions.setPaused(habits.getState().data.at(-1).id, true);
  });
  await phone.saveScreenshot('detail-paused');
  await page.getByRole('img', { name: 'Past year' }).scrollIntoViewIfNeeded();
  await phone.saveScreenshot('detail-weekly-history');
  await openHabitDetail(page, 'Deleted habit');
  await phone.saveScreenshot('detail-deleted');
});

test('habit detail at the limits', async ({ phone, page }) => {
  await phone.openScenario('maxLimits');
  await openHabitDetail(page, 'Practice the cello');
  await phone.getHeading('Past year').waitFor();
  await phone.saveScreenshot('detail-long-text');
  await phone.tapButton('Previous year');
  await phone.tapButton('Previous year');
  await page.getByRole('img', { name: '2025' }).scrollIntoViewIfNeeded();
  await phone.saveScreenshot('detail-earlier-year');
  await openHabitDetail(page, 'قراءة');
  await phone.saveScreenshot('detail-max-count');
});

test('water', async ({ phone, page }) => {
  await phone.openScenario('sampleData');
  await openHabitDetail(page, 'Water');
  await phone.saveScreenshot('water');
  await phone.tapButton('Other amount');
  await phone.saveScreenshot('water-other-amount');
  await phone.getField('Amount in ml').fill('9000');
  await phone.tapButton('Add amount');
  await phone.saveScreenshot('water-other-amount-error');
  await phone.getField('Amount in ml').fill('750');
  await phone.tapButton('Add amount');
  await phone.saveScreenshot('water-done');
});

test.describe('American locale', () => {
  test.use({ locale: 'en-US' });

  test('new water habit', async ({ phone, page }) => {
    await phone.openScenario('noUserData');
    await openHabitDetail(page, 'Water');
    await phone.saveScreenshot('water-new');
    await phone.tapButton(/^Add a glass/);
    await phone.tapButton('Remind me through the day');
    await phone.setPermission('notifications', false);
    await phone.saveScreenshot('water-denied');
  });

  test('water statistics in fl oz', async ({ phone, page }) => {
    await phone.openScenario('sampleData');
    await openHabitDetail(page, 'Water');
    await phone.saveScreenshot('water-fl-oz');
  });
});

test('history in grayscale', async ({ phone, page }) => {
  await phone.openScenario('sampleData');
  await page.addStyleTag({ content: 'html { filter: grayscale(1) }' });
  await openHabitDetail(page, 'Read');
  await phone.tapButton('Previous month');
  await phone.tapButton('Previous month');
  await page.getByRole('img', { name: 'Past year' }).scrollIntoViewIfNeeded();
  await phone.saveScreenshot('detail-grayscale');
});
