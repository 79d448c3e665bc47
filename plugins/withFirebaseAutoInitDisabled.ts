import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

type AndroidManifest = AndroidConfig.Manifest.AndroidManifest;

const FIREBASE_FLAGS = [
  'firebase_analytics_collection_enabled',
  'firebase_messaging_auto_init_enabled',
];

/** Returns a copy of `manifest` with both flags that Firebase needs to skip its registration. */
export function disableFirebaseAutoInit(manifest: AndroidManifest): AndroidManifest {
  const result = structuredClone(manifest);
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(result);
  for (const flag of FIREBASE_FLAGS) {
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, flag, 'false');
  }
  return result;
}

/** expo-notifications links Firebase Messaging, but Tarn only posts local notifications. */
const withFirebaseAutoInitDisabled: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => ({
    ...mod,
    modResults: disableFirebaseAutoInit(mod.modResults),
  }));

export default withFirebaseAutoInitDisabled;
