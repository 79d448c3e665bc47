import { XML } from 'expo/config-plugins';
import { GRANT_COMMAND } from '../../app/domain/grayscale/grantCommand';
import { PROJECT_ROOT, readText } from './support/files';

const MANIFEST_XML = readText(
  PROJECT_ROOT,
  'modules/grayscale/android/src/main/AndroidManifest.xml',
);

function listNames(elements) {
  return elements.map(({ $ }) => $['android:name']);
}

describe('the grayscale module', () => {
  it('declares the permissions of both backends and of its alarm', async () => {
    const { manifest } = await XML.parseXMLAsync(MANIFEST_XML);

    expect(listNames(manifest['uses-permission'])).toEqual([
      'android.permission.ACCESS_NOTIFICATION_POLICY',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.WRITE_SECURE_SETTINGS',
    ]);
  });

  it('receives every broadcast that invalidates its alarm', async () => {
    const { manifest } = await XML.parseXMLAsync(MANIFEST_XML);

    expect(listNames(manifest.application[0].receiver[0]['intent-filter'][0].action)).toEqual([
      'android.intent.action.BOOT_COMPLETED',
      'android.intent.action.MY_PACKAGE_REPLACED',
      'android.intent.action.TIME_SET',
      'android.intent.action.TIMEZONE_CHANGED',
      'android.app.action.SCHEDULE_EXACT_ALARM_PERMISSION_STATE_CHANGED',
    ]);
  });
});

describe('GRANT_COMMAND', () => {
  it('names the package in app.json', () => {
    const { expo } = JSON.parse(readText(PROJECT_ROOT, 'app.json'));

    expect(GRANT_COMMAND.split(' ')).toContain(expo.android.package);
  });
});
