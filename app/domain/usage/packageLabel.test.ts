import { derivePackageLabel } from './packageLabel';

describe('derivePackageLabel', () => {
  it.each([
    ['com.instagram.android', 'Instagram'],
    ['com.google.android.apps.maps', 'Google Maps'],
    ['org.fdroid.fdroid', 'Fdroid'],
    ['io.night_sky', 'Night Sky'],
    ['com.samsung.android.incallui', 'Phone calls'],
    ['android', 'Android'],
  ])('names %s "%s"', (packageName, expected) => {
    expect(derivePackageLabel(packageName)).toBe(expected);
  });
});
