import { createGrayscaleDevice } from '../support/grayscale';
import { startRuntime } from '../support/testDevice';

describe('Acceptance check 11: grayscale schedule across midnight', () => {
  it('keeps the screen in color before the schedule starts', async () => {
    const device = createGrayscaleDevice('2027-01-21T14:00Z', { start: '22:00', end: '07:00' });

    await startRuntime(device);

    expect(device.grayscale.display.isGray()).toBe(false);
  });

  it('turns the screen gray when the time is set to 23:00, with Tarn not running', async () => {
    const device = createGrayscaleDevice('2027-01-21T14:00Z', { start: '22:00', end: '07:00' });
    await startRuntime(device);
    device.killProcess();

    device.clock.setTime(Date.parse('2027-01-21T23:00Z'));

    expect(device.grayscale.display.isGray()).toBe(true);
  });
});
