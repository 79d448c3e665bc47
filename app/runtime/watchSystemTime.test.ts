import { changeTimeZone, createTestDevice, startRuntime } from '../../test/support/testDevice';
import { MS_PER_MINUTE, toEpochMs } from '../domain/time/timeOfDay';

async function startBeforeMidnight() {
  const device = createTestDevice({ nowMs: toEpochMs('2027-01-21', '23:59') });
  return { device, runtime: await startRuntime(device) };
}

describe('watchSystemTime', () => {
  it('rolls the date over at midnight', async () => {
    const { device, runtime } = await startBeforeMidnight();

    device.clock.advance(MS_PER_MINUTE);

    expect(runtime.stores.system.getState().today).toBe('2027-01-22');
  });

  it('does not tick in the background', async () => {
    const { device, runtime } = await startBeforeMidnight();
    device.lifecycle.setActive(false);

    device.clock.advance(5 * MS_PER_MINUTE);

    expect(runtime.stores.system.getState().today).toBe('2027-01-21');
  });

  it('reads the date again on resume', async () => {
    const { device, runtime } = await startBeforeMidnight();
    device.lifecycle.setActive(false);
    device.clock.advance(5 * MS_PER_MINUTE);

    device.lifecycle.setActive(true);

    expect(runtime.stores.system.getState().today).toBe('2027-01-22');
  });

  it('reloads at the next tick after a time zone change', async () => {
    const { device, runtime } = await startBeforeMidnight();
    changeTimeZone(device, 'Asia/Tokyo');

    device.clock.advance(MS_PER_MINUTE);
    await runtime.waitUntilIdle();

    expect(device.lifecycle.getReloadCount()).toBe(1);
  });

  it('postpones that reload while a change is unsaved', async () => {
    const { device, runtime } = await startBeforeMidnight();
    device.keyValueStorage.setDiskFull(true);
    runtime.stores.settings.changeSettings({ use24h: false });
    changeTimeZone(device, 'Asia/Tokyo');

    device.clock.advance(MS_PER_MINUTE);
    await runtime.waitUntilIdle();

    expect(device.lifecycle.getReloadCount()).toBe(0);
  });
});
