import path from 'node:path';
import { XML } from 'expo/config-plugins';
import { runCommand } from './support/commands';
import { PROJECT_ROOT, readText } from './support/files';

const MODULE_DIRECTORY = path.join(PROJECT_ROOT, 'modules/reminders/android/src/main');
const LIBRARY_DIRECTORY = path.join(
  PROJECT_ROOT,
  'node_modules/expo-notifications/android/src/main',
);
const BASE_CLASS_NAME = 'expo.modules.notifications.service.NotificationsService';
const RECEIVER_CLASS_NAME = 'app.tarn.modules.reminders.ReminderReceiver';

async function readManifest(directory) {
  return (await XML.parseXMLAsync(readText(directory, 'AndroidManifest.xml'))).manifest;
}

async function readReceiver(directory, className) {
  const { application } = await readManifest(directory);
  return application[0].receiver.find(({ $ }) => className.endsWith($['android:name']));
}

async function listActions(directory, className) {
  const receiver = await readReceiver(directory, className);
  return receiver['intent-filter'][0].action.map(({ $ }) => $['android:name']);
}

/** Returns the signature of each function with `modifier`, without whitespace. */
function listSignatures(directory, className, modifier) {
  const source = readText(directory, 'java', `${className.replaceAll('.', '/')}.kt`);
  const matches = source.matchAll(new RegExp(`${modifier} fun (\\w+\\([^)]*\\))`, 'g'));
  return [...matches].map((match) => match[1].replace(/\s/g, '').replace(',)', ')'));
}

describe('ReminderReceiver', () => {
  it('removes the receiver of expo-notifications', async () => {
    const receiver = await readReceiver(MODULE_DIRECTORY, BASE_CLASS_NAME);

    expect(receiver.$['tools:node']).toBe('remove');
  });

  it('is not exported', async () => {
    const receiver = await readReceiver(MODULE_DIRECTORY, RECEIVER_CLASS_NAME);

    expect(receiver.$['android:exported']).toBe('false');
  });

  it('adds clock, zone and exact-alarm changes to the actions of its base class', async () => {
    const baseActions = await listActions(LIBRARY_DIRECTORY, BASE_CLASS_NAME);

    expect(await listActions(MODULE_DIRECTORY, RECEIVER_CLASS_NAME)).toEqual([
      ...baseActions,
      'android.intent.action.TIME_SET',
      'android.intent.action.TIMEZONE_CHANGED',
      'android.app.action.SCHEDULE_EXACT_ALARM_PERMISSION_STATE_CHANGED',
    ]);
  });

  it.each(listSignatures(MODULE_DIRECTORY, RECEIVER_CLASS_NAME, 'override'))(
    'overrides the open function %s',
    (signature) => {
      expect(listSignatures(LIBRARY_DIRECTORY, BASE_CLASS_NAME, 'open')).toContain(signature);
    },
  );
});

describe('the reminders module', () => {
  it('declares the boot and exact-alarm permissions', async () => {
    const manifest = await readManifest(MODULE_DIRECTORY);

    expect(manifest['uses-permission'].map(({ $ }) => $['android:name'])).toEqual([
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
    ]);
  });

  it('has autolinking build expo-notifications from source', () => {
    const args = [require.resolve('expo/bin/autolinking'), 'resolve', '-p', 'android', '--json'];

    const { configuration } = JSON.parse(runCommand(process.execPath, args));

    expect(configuration.buildFromSource).toEqual(['expo-notifications']);
  });
});
