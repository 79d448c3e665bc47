import path from 'node:path';
import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  XML,
} from 'expo/config-plugins';

type AndroidManifest = AndroidConfig.Manifest.AndroidManifest;

const RESOURCE_NAME = 'data_extraction_rules';
const RESOURCE_PATH = `app/src/main/res/xml/${RESOURCE_NAME}.xml`;
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
const EXCLUDE_ALL = { exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };
const RULES = {
  'data-extraction-rules': { 'cloud-backup': [EXCLUDE_ALL], 'device-transfer': [EXCLUDE_ALL] },
};

/** Returns a copy of `manifest` whose application refers to the rules resource. */
export function setDataExtractionRules(manifest: AndroidManifest): AndroidManifest {
  const result = structuredClone(manifest);
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(result);
  application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
  return result;
}

const withRulesResource: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const resourcePath = path.join(mod.modRequest.platformProjectRoot, RESOURCE_PATH);
      await XML.writeXMLAsync({ path: resourcePath, xml: RULES });
      return mod;
    },
  ]);

/** From Android 12, `allowBackup="false"` no longer stops device-to-device transfer. */
const withDataExtractionRules: ConfigPlugin = (config) =>
  withAndroidManifest(withRulesResource(config), (mod) => ({
    ...mod,
    modResults: setDataExtractionRules(mod.modResults),
  }));

export default withDataExtractionRules;
