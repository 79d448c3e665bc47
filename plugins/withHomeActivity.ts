import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

type AndroidManifest = AndroidConfig.Manifest.AndroidManifest;
type IntentFilter = AndroidConfig.Manifest.ManifestIntentFilter;

const HOME_CATEGORY = 'android.intent.category.HOME';
const HOME_INTENT_FILTER: IntentFilter = {
  action: [{ $: { 'android:name': 'android.intent.action.MAIN' } }],
  category: [
    { $: { 'android:name': HOME_CATEGORY } },
    { $: { 'android:name': 'android.intent.category.DEFAULT' } },
  ],
};
/** Unless these are listed, a SIM change recreates the activity and remounts the React tree. */
const SIM_CONFIG_CHANGES = ['mcc', 'mnc'];

function isHomeFilter({ category = [] }: IntentFilter): boolean {
  return category.some((element) => element.$['android:name'] === HOME_CATEGORY);
}

/** Returns a copy of `manifest` whose main activity qualifies for the home role. */
export function configureHomeActivity(manifest: AndroidManifest): AndroidManifest {
  const result = structuredClone(manifest);
  const activity = AndroidConfig.Manifest.getMainActivityOrThrow(result);
  const intentFilters = activity['intent-filter'] ?? [];
  const configChanges = activity.$['android:configChanges']?.split('|') ?? [];

  activity.$ = {
    ...activity.$,
    'android:clearTaskOnLaunch': 'true',
    'android:configChanges': [...new Set([...configChanges, ...SIM_CONFIG_CHANGES])].join('|'),
    'android:excludeFromRecents': 'true',
    'android:launchMode': 'singleTask',
    'android:stateNotNeeded': 'true',
  };
  if (!intentFilters.some(isHomeFilter)) {
    activity['intent-filter'] = [...intentFilters, HOME_INTENT_FILTER];
  }
  return result;
}

const withHomeActivity: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => ({
    ...mod,
    modResults: configureHomeActivity(mod.modResults),
  }));

export default withHomeActivity;
