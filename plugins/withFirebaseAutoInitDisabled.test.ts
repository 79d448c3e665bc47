import { createTestManifest } from '../test/fixtures/androidManifest';
import { disableFirebaseAutoInit } from './withFirebaseAutoInitDisabled';

describe('disableFirebaseAutoInit', () => {
  it('sets both Firebase flags to false', () => {
    const { manifest } = disableFirebaseAutoInit(createTestManifest());

    expect(manifest.application[0]['meta-data'].map((element) => element.$)).toEqual([
      { 'android:name': 'firebase_analytics_collection_enabled', 'android:value': 'false' },
      { 'android:name': 'firebase_messaging_auto_init_enabled', 'android:value': 'false' },
    ]);
  });

  it('is idempotent', () => {
    const manifest = disableFirebaseAutoInit(createTestManifest());

    expect(disableFirebaseAutoInit(manifest)).toEqual(manifest);
  });
});
