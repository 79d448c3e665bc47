import { AndroidConfig } from 'expo/config-plugins';
import { createTestManifest } from '../test/fixtures/androidManifest';
import { configureHomeActivity } from './withHomeActivity';

const { getMainActivityOrThrow } = AndroidConfig.Manifest;

function listCategories(intentFilter) {
  return intentFilter.category.map((category) => category.$['android:name']);
}

describe('configureHomeActivity', () => {
  it('adds a HOME filter beside the LAUNCHER filter', () => {
    const manifest = configureHomeActivity(createTestManifest());

    expect(getMainActivityOrThrow(manifest)['intent-filter'].map(listCategories)).toEqual([
      ['android.intent.category.LAUNCHER'],
      ['android.intent.category.HOME', 'android.intent.category.DEFAULT'],
    ]);
  });

  it('extends the existing configChanges', () => {
    const manifest = configureHomeActivity(createTestManifest());

    expect(getMainActivityOrThrow(manifest).$['android:configChanges']).toBe(
      'keyboard|uiMode|mcc|mnc',
    );
  });

  it('is idempotent', () => {
    const manifest = configureHomeActivity(createTestManifest());

    expect(configureHomeActivity(manifest)).toEqual(manifest);
  });

  it('does not modify its argument', () => {
    const manifest = createTestManifest();

    configureHomeActivity(manifest);

    expect(manifest).toEqual(createTestManifest());
  });
});
