import path from 'node:path';
import { type ConfigPlugin, withDangerousMod, XML } from 'expo/config-plugins';

const RELEASE_MANIFEST_PATH = 'app/src/release/AndroidManifest.xml';
const RELEASE_MANIFEST = {
  manifest: {
    $: {
      'xmlns:android': 'http://schemas.android.com/apk/res/android',
      'xmlns:tools': 'http://schemas.android.com/tools',
    },
    'uses-permission': [
      { $: { 'android:name': 'android.permission.INTERNET', 'tools:node': 'remove' } },
    ],
  },
};

/**
 * Removes the INTERNET permission from release builds. `android.blockedPermissions` would remove it
 * from debug builds too, which need it to reach Metro.
 */
const withOfflineRelease: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const manifestPath = path.join(mod.modRequest.platformProjectRoot, RELEASE_MANIFEST_PATH);
      await XML.writeXMLAsync({ path: manifestPath, xml: RELEASE_MANIFEST });
      return mod;
    },
  ]);

export default withOfflineRelease;
