import fs from 'node:fs';
import path from 'node:path';
import { AndroidConfig, XML } from 'expo/config-plugins';
import { createTemporaryDirectory, readText } from './support/files';
import { runPrebuild } from './support/prebuild';

const { getMainActivityOrThrow, getMainApplicationMetaDataValue, getMainApplicationOrThrow } =
  AndroidConfig.Manifest;

const projectDirectory = createTemporaryDirectory();
const sourceDirectory = path.join(projectDirectory, 'android/app/src');
let mainManifest;

function readXml(relativePath) {
  return XML.parseXMLAsync(readText(sourceDirectory, relativePath));
}

function listNames(elements) {
  return elements.map((element) => element.$['android:name']);
}

function listRemovedPermissions({ manifest }) {
  return listNames(manifest['uses-permission'].filter(({ $ }) => $['tools:node'] === 'remove'));
}

beforeAll(async () => {
  runPrebuild(projectDirectory);
  mainManifest = await readXml('main/AndroidManifest.xml');
});

describe('the main activity', () => {
  it.each([
    { categories: ['android.intent.category.LAUNCHER'] },
    { categories: ['android.intent.category.HOME', 'android.intent.category.DEFAULT'] },
  ])('has a MAIN filter with $categories', ({ categories }) => {
    const filters = getMainActivityOrThrow(mainManifest)['intent-filter'];

    const filterNames = filters.map(({ action, category }) => listNames([...action, ...category]));

    expect(filterNames).toContainEqual(['android.intent.action.MAIN', ...categories]);
  });

  it('has the attributes of a home activity', () => {
    expect(getMainActivityOrThrow(mainManifest).$).toMatchObject({
      'android:clearTaskOnLaunch': 'true',
      'android:excludeFromRecents': 'true',
      'android:exported': 'true',
      'android:launchMode': 'singleTask',
      'android:stateNotNeeded': 'true',
      'android:windowSoftInputMode': 'adjustResize',
    });
  });

  it('opts out of predictive back, which would bypass BackHandler', () => {
    const application = getMainApplicationOrThrow(mainManifest);

    expect(application.$['android:enableOnBackInvokedCallback']).toBe('false');
  });
});

describe('the starting window', () => {
  it.each(['Theme.App.SplashScreen', 'AppTheme'])('has a plain background in %s', async (name) => {
    const styles = await readXml('main/res/values/styles.xml');

    expect(AndroidConfig.Styles.getStylesGroupAsObject(styles, { name })).toMatchObject({
      'android:windowBackground': '@color/activityBackground',
    });
  });

  it.each([
    ['values', '#F9FAFB'],
    ['values-night', '#09090B'],
  ])('takes its color in %s as %s', async (directory, expectedColor) => {
    const colors = await readXml(`main/res/${directory}/colors.xml`);

    expect(AndroidConfig.Colors.getColorsAsObject(colors).activityBackground).toBe(expectedColor);
  });
});

describe('the accent of system dialogs', () => {
  it('is set in AppTheme', async () => {
    const styles = await readXml('main/res/values/styles.xml');

    expect(AndroidConfig.Styles.getStylesGroupAsObject(styles, { name: 'AppTheme' })).toMatchObject(
      {
        colorAccent: '@color/colorAccent',
      },
    );
  });

  it.each([
    ['values', '#B45309'],
    ['values-night', '#F0A03C'],
  ])('takes its color in %s as %s', async (directory, expectedColor) => {
    const colors = await readXml(`main/res/${directory}/colors.xml`);

    expect(AndroidConfig.Colors.getColorsAsObject(colors).colorAccent).toBe(expectedColor);
  });
});

describe('the layout direction', () => {
  it('stays left to right, because all text is in English', async () => {
    const { resources } = await readXml('main/res/values/strings.xml');

    const setting = resources.string.find(({ $ }) => $.name === 'ExpoLocalization_supportsRTL');

    expect(setting._).toBe('false');
  });
});

describe('permissions', () => {
  it('removes INTERNET from release builds', async () => {
    const releaseManifest = await readXml('release/AndroidManifest.xml');

    expect(listRemovedPermissions(releaseManifest)).toEqual(['android.permission.INTERNET']);
  });

  it('keeps INTERNET for debug builds', () => {
    expect(mainManifest.manifest['uses-permission']).toContainEqual({
      $: { 'android:name': 'android.permission.INTERNET' },
    });
  });

  it.each([
    'android.permission.CAMERA',
    'android.permission.READ_APP_BADGE',
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.RECORD_AUDIO',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.WRITE_EXTERNAL_STORAGE',
    'com.google.android.c2dm.permission.RECEIVE',
  ])('removes %s from every build', (permission) => {
    expect(listRemovedPermissions(mainManifest)).toContain(permission);
  });
});

describe('privacy', () => {
  it('disables backup', () => {
    expect(getMainApplicationOrThrow(mainManifest).$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it.each(['cloud-backup', 'device-transfer'])('excludes all storage from %s', async (section) => {
    const rules = await readXml('main/res/xml/data_extraction_rules.xml');

    const domains = rules['data-extraction-rules'][section][0].exclude.map(({ $ }) => $.domain);

    expect(domains).toEqual(['root', 'file', 'database', 'sharedpref', 'external']);
  });

  it.each(['firebase_messaging_auto_init_enabled', 'expo.modules.updates.ENABLED'])(
    'sets %s to false',
    (name) => {
      expect(getMainApplicationMetaDataValue(mainManifest, name)).toBe('false');
    },
  );
});

describe('the Gradle project', () => {
  it.each([
    'android.minSdkVersion=29',
    'AsyncStorage_db_size_in_MB=64',
    'org.gradle.jvmargs=-Xmx4096m -XX:MaxMetaspaceSize=1536m',
  ])('sets %s', (property) => {
    expect(readText(projectDirectory, 'android/gradle.properties').split('\n')).toContain(property);
  });

  it('keeps the class names from which Expo derives error codes', () => {
    const rules = readText(projectDirectory, 'android/app/proguard-rules.pro');

    expect(rules).toContain('-keep class * extends expo.modules.kotlin.exception.CodedException');
  });

  it('has the application id app.tarn.launcher', () => {
    const buildScript = readText(projectDirectory, 'android/app/build.gradle');

    expect(buildScript).toContain("applicationId 'app.tarn.launcher'");
  });

  it.each([
    'mipmap-xxxhdpi/ic_launcher_background.webp',
    'mipmap-xxxhdpi/ic_launcher_foreground.webp',
    'mipmap-xxxhdpi/ic_launcher_monochrome.webp',
    'drawable-xxxhdpi/notification_icon.png',
  ])('has the icon %s', (iconPath) => {
    expect(fs.existsSync(path.join(sourceDirectory, 'main/res', iconPath))).toBe(true);
  });
});
