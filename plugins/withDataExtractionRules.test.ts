import { createTestManifest } from '../test/fixtures/androidManifest';
import { setDataExtractionRules } from './withDataExtractionRules';

describe('setDataExtractionRules', () => {
  it('adds the resource reference to the application attributes', () => {
    const { manifest } = setDataExtractionRules(createTestManifest());

    expect(manifest.application[0].$).toEqual({
      'android:name': '.MainApplication',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it('is idempotent', () => {
    const manifest = setDataExtractionRules(createTestManifest());

    expect(setDataExtractionRules(manifest)).toEqual(manifest);
  });
});
