import { createGrayscaleDevice } from '../../test/support/grayscale';
import { startRuntime } from '../../test/support/testDevice';

const AFTERNOON = '2027-01-21T14:00Z';
const NIGHT = '2027-01-21T23:00Z';

async function startWithManualChange(device, isOn) {
  const runtime = await startRuntime(device);
  await runtime.stores.grayscale.setManually(isOn);
  await runtime.waitUntilIdle();
  return runtime.stores.grayscale;
}

describe('setManually', () => {
  it.each([
    [true, AFTERNOON, '2027-01-21T21:59Z', true],
    [true, AFTERNOON, '2027-01-22T07:00Z', false],
    [false, NIGHT, '2027-01-22T06:59Z', false],
    [false, NIGHT, '2027-01-22T22:00Z', true],
  ])('with %s at %s, isGray at %s is %s', async (isOn, changedAt, checkedAt, expected) => {
    const device = createGrayscaleDevice(changedAt);
    await startWithManualChange(device, isOn);
    device.killProcess();

    device.clock.advanceTo(Date.parse(checkedAt));

    expect(device.grayscale.display.isGray()).toBe(expected);
  });

  it('holds across a restart a month later if there is no schedule', async () => {
    const device = createGrayscaleDevice(AFTERNOON, { enabled: false });
    await startWithManualChange(device, true);
    device.clock.setTime(Date.parse('2027-02-21T14:00Z'));

    await startRuntime(device);

    expect(device.grayscale.display.isGray()).toBe(true);
  });

  it('restores the user’s color correction', async () => {
    const device = createGrayscaleDevice(AFTERNOON);
    device.grayscale.setZenRuleSupported(false);
    device.grayscale.display.setColorCorrection('deuteranomaly');
    const store = await startWithManualChange(device, true);

    await store.setManually(false);

    expect(device.grayscale.display.getColorCorrection()).toBe('deuteranomaly');
  });

  it('stores no override if the system refuses', async () => {
    const device = createGrayscaleDevice(AFTERNOON);
    const { stores } = await startRuntime(device);
    device.grayscale.setRefusing(true);

    await expect(stores.grayscale.setManually(true)).rejects.toThrow('refused');

    expect(stores.grayscale.getState().data.override).toBeNull();
  });
});

describe('enableSchedule', () => {
  it('moves the expiry of a manual change to the new first boundary', async () => {
    const store = await startWithManualChange(createGrayscaleDevice(AFTERNOON), true);

    store.enableSchedule({ start: '18:00', end: '19:00', days: [4] });

    expect(store.getState().data.override).toEqual({
      isOn: true,
      expiresAt: '2027-01-21T18:00:00.000Z',
    });
  });

  it('discards an expired manual change', async () => {
    const override = { isOn: true, expiresAt: '2027-01-20T22:00:00.000Z' };
    const { stores } = await startRuntime(createGrayscaleDevice(AFTERNOON, { override }));

    stores.grayscale.enableSchedule({ start: '18:00', end: '19:00', days: [4] });

    expect(stores.grayscale.getState().data.override).toBeNull();
  });

  it.each([
    { start: '22:00', end: '22:00', days: [1] },
    { start: '22:00', end: '07:00', days: [] },
  ])('refuses $start to $end on $days', async (weeklyWindow) => {
    const { stores } = await startRuntime(createGrayscaleDevice(AFTERNOON));

    expect(() => stores.grayscale.enableSchedule(weeklyWindow)).toThrow(RangeError);
  });
});
