import path from 'node:path';
import { XML } from 'expo/config-plugins';
import { listFiles, PROJECT_ROOT, readText } from './support/files';

const MODULE_DIRECTORY = path.join(PROJECT_ROOT, 'modules/app-blocker/android/src/main');
const SERVICE_CLASS_NAME = 'app.tarn.modules.appblocker.AppBlockerService';

function readXml(relativePath) {
  return XML.parseXMLAsync(readText(MODULE_DIRECTORY, relativePath));
}

async function readServiceDeclaration() {
  const { manifest } = await readXml('AndroidManifest.xml');
  return manifest.application[0].service[0];
}

describe('the declaration of AppBlockerService', () => {
  it('lets only the system bind to it, in the main process', async () => {
    const service = await readServiceDeclaration();

    expect(service.$).toEqual({
      'android:name': SERVICE_CLASS_NAME,
      'android:exported': 'false',
      'android:label': '@string/app_blocker_label',
      'android:permission': 'android.permission.BIND_ACCESSIBILITY_SERVICE',
    });
  });

  it('handles the accessibility service action', async () => {
    const service = await readServiceDeclaration();

    expect(service['intent-filter'][0].action[0].$['android:name']).toBe(
      'android.accessibilityservice.AccessibilityService',
    );
  });

  it('refers to its config', async () => {
    const service = await readServiceDeclaration();

    expect(service['meta-data'][0].$).toEqual({
      'android:name': 'android.accessibilityservice',
      'android:resource': '@xml/app_blocker_service',
    });
  });

  it('subscribes to window state events only, without window content', async () => {
    const config = await readXml('res/xml/app_blocker_service.xml');

    expect(config['accessibility-service'].$).toEqual({
      'xmlns:android': 'http://schemas.android.com/apk/res/android',
      'android:accessibilityEventTypes': 'typeWindowStateChanged',
      'android:accessibilityFeedbackType': 'feedbackGeneric',
      'android:canRetrieveWindowContent': 'false',
      'android:description': '@string/app_blocker_description',
      'android:notificationTimeout': '0',
    });
  });

  it('defines its label and description', async () => {
    const { resources } = await readXml('res/values/strings.xml');

    expect(resources.string.map(({ $ }) => $.name)).toEqual([
      'app_blocker_label',
      'app_blocker_description',
    ]);
  });
});

describe('the source of the app-blocker module', () => {
  it('reads no content of an event', () => {
    const serviceFile = `${SERVICE_CLASS_NAME.replaceAll('.', '/')}.kt`;

    const source = readText(MODULE_DIRECTORY, 'java', serviceFile);

    expect(source.match(/\bevent\??\.\w+/g)).toEqual([
      'event.packageName',
      'event.className',
      'event.isFullScreen',
    ]);
  });

  it('logs nothing', () => {
    const sources = listFiles(path.join(MODULE_DIRECTORY, 'java')).map((file) => readText(file));

    expect(sources.join('\n')).not.toMatch(/\bLog\b|println/);
  });
});
