import { createGrayscaleDevice } from '../../../test/support/grayscale';
import { changeTimeZone, startRuntime } from '../../../test/support/testDevice';
import { DEFAULT_GRAYSCALE_SCHEDULE } from '../../domain/grayscale/grayscaleSchedule';
import { MS_PER_HOUR } from '../../domain/time/timeOfDay';

const FRIDAY_ONLY = { days: [5] };
const FRIDAY_NIGHT = '2027-01-22T23:00Z';

describe('with the process dead', () => {
  it.each([
    ['2027-01-22T01:00Z', false],
    ['2027-01-22T23:00Z', true],
    ['2027-01-23T06:59Z', true],
    ['2027-01-23T07:00Z', false],
  ])('a Friday night schedule at %s leaves isGray %s', async (timestamp, expected) => {
    const device = createGrayscaleDevice('2027-01-21T14:00Z', FRIDAY_ONLY);
    await startRuntime(device);
    device.killProcess();

    device.clock.advanceTo(Date.parse(timestamp));

    expect(device.grayscale.display.isGray()).toBe(expected);
  });

  it('restores color at boot if the phone was off at the end time', async () => {
    const device = createGrayscaleDevice(FRIDAY_NIGHT, FRIDAY_ONLY);
    await startRuntime(device);

    device.reboot(9 * MS_PER_HOUR);

    expect(device.grayscale.display.isGray()).toBe(false);
  });

  it('follows a time zone change', async () => {
    const device = createGrayscaleDevice('2027-01-22T14:00Z');
    await startRuntime(device);
    device.killProcess();

    changeTimeZone(device, 'Asia/Tokyo');

    expect(device.grayscale.display.isGray()).toBe(true);
  });
});

describe('inside a scheduled window', () => {
  it.each([
    ['disabled', (store) => store.disableSchedule()],
    ['reset to its default', (store) => store.update(() => DEFAULT_GRAYSCALE_SCHEDULE)],
  ])('restores color once the schedule is %s', async (_, changeSchedule) => {
    const device = createGrayscaleDevice(FRIDAY_NIGHT);
    const runtime = await startRuntime(device);

    changeSchedule(runtime.stores.grayscale);
    await runtime.waitUntilIdle();

    expect(device.grayscale.display.isGray()).toBe(false);
  });

  it('does not change the device if the schedule fails to load', async () => {
    const device = createGrayscaleDevice(FRIDAY_NIGHT);
    await startRuntime(device);
    device.keyValueStorage.failNextRead('grayscaleSchedule');

    await startRuntime(device);

    expect(device.grayscale.display.isGray()).toBe(true);
  });

  it('reports no failure for a missing permission', async () => {
    const device = createGrayscaleDevice(FRIDAY_NIGHT);
    device.permissions.setGranted('grayscale', false);

    const runtime = await startRuntime(device);

    expect(runtime.syncHealth.getState().failedSyncIds).toEqual([]);
  });

  it('reports a failure if an available backend refuses', async () => {
    const device = createGrayscaleDevice(FRIDAY_NIGHT);
    device.grayscale.setRefusing(true);

    const runtime = await startRuntime(device);

    expect(runtime.syncHealth.getState().failedSyncIds).toEqual(['grayscale']);
  });

  it('turns gray once the permission is granted', async () => {
    const device = createGrayscaleDevice(FRIDAY_NIGHT);
    device.permissions.setGranted('grayscale', false);
    const runtime = await startRuntime(device);

    device.permissions.setGranted('grayscale', true);
    await runtime.stores.permissions.refresh();
    await runtime.waitUntilIdle();

    expect(device.grayscale.display.isGray()).toBe(true);
  });

  it('reads on resume that the user ended grayscale in system settings', async () => {
    const device = createGrayscaleDevice(FRIDAY_NIGHT);
    const runtime = await startRuntime(device);
    device.lifecycle.setActive(false);
    device.grayscale.display.turnOff();

    device.lifecycle.setActive(true);
    await runtime.waitUntilIdle();

    expect(runtime.stores.grayscale.display.getState().isOn).toBe(false);
  });
});
