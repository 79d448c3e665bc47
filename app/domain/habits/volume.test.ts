import {
  formatVolume,
  formatVolumeProgress,
  resolveVolumeUnit,
  validateDrinkVolume,
} from './volume';

const formatNumber = new Intl.NumberFormat('en-GB', { maximumFractionDigits: 2 }).format;

describe('formatVolume', () => {
  it.each([
    [830, 'ml', '830 ml'],
    [1000, 'ml', '1 L'],
    [1250, 'ml', '1.25 L'],
    [329250, 'ml', '329 L'],
    [250, 'flOz', '8.5 fl oz'],
    [1896, 'flOz', '64 fl oz'],
  ])('formats %i ml in %s as %s', (volumeMl, unit, expectedText) => {
    expect(formatVolume(volumeMl, unit, formatNumber)).toBe(expectedText);
  });
});

describe('formatVolumeProgress', () => {
  it.each([
    [250, 2000, 'ml', '0.25 of 2 L'],
    [1250, 750, 'ml', '1,250 of 750 ml'],
    [474, 1896, 'flOz', '16 of 64 fl oz'],
  ])('formats %i of %i ml in %s as %s', (volumeMl, goalMl, unit, expectedText) => {
    expect(formatVolumeProgress(volumeMl, goalMl, unit, formatNumber)).toBe(expectedText);
  });
});

describe('validateDrinkVolume', () => {
  it.each([
    [' 330 ', 'ml', 330],
    ['1,000', 'ml', 1000],
    ['16.9', 'flOz', 500],
    ['16,9', 'flOz', 500],
    ['३३०', 'ml', 330],
    ['١٦٫٩', 'flOz', 500],
  ])('reads "%s" %s as %i ml', (text, unit, volumeMl) => {
    expect(validateDrinkVolume(text, unit, formatNumber)).toEqual({ isValid: true, volumeMl });
  });

  it.each(['', '0', '-50', '1e3', '1.2.3', '5001'])('refuses "%s"', (text) => {
    const { message } = validateDrinkVolume(text, 'ml', formatNumber);

    expect(message).toBe('Enter an amount between 10 and 5,000 ml.');
  });
});

describe('resolveVolumeUnit', () => {
  it.each([
    [null, true, 'ml'],
    [null, false, 'flOz'],
    ['ml', false, 'ml'],
  ])('resolves %s with usesMetricUnits %s to %s', (setting, usesMetricUnits, expectedUnit) => {
    expect(resolveVolumeUnit(setting, { usesMetricUnits })).toBe(expectedUnit);
  });
});
