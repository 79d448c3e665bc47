import AsyncStorage from '@react-native-async-storage/async-storage';
import { PERMISSION_IDS } from '../app/domain/permissions/permission';
import { createFakeDevice, type FakeDevice } from '../test/fakes/fakeDevice';
import { AMERICAN_LOCALE, BRITISH_LOCALE } from '../test/fakes/fakeLocalization';
import { connectBrowserFiles } from './browserFiles';
import { connectBrowserPhotos } from './browserPhotos';
import { addSampleUsage } from './scenarios/sampleUsage';
import { createScenario, type Scenario } from './scenarios/scenarios';

const SNAPSHOT_KEY = 'tarn-preview';
const TICK_INTERVAL_MS = 50;

/** What the simulated phone keeps across page loads. */
interface DeviceSnapshot extends Scenario {
  clockOffsetMs: number;
}

/** `?scenario=` replaces the stored phone once, and `&now=2027-01-21T14:08` sets its clock. */
async function loadSnapshot(parameters: URLSearchParams): Promise<DeviceSnapshot> {
  const storedSnapshot = await AsyncStorage.getItem(SNAPSHOT_KEY);
  if (storedSnapshot !== null && !parameters.has('scenario')) {
    return JSON.parse(storedSnapshot) as DeviceSnapshot;
  }
  const nowMs = new Date(parameters.get('now') ?? Date.now()).getTime();
  const scenario = createScenario(parameters.get('scenario') ?? 'firstLaunch', nowMs);
  return { ...scenario, clockOffsetMs: nowMs - Date.now() };
}

function saveSnapshot({ clock, installedApps, keyValueStorage, permissions }: FakeDevice): void {
  const snapshot: DeviceSnapshot = {
    storedEntries: [...keyValueStorage.valuesByKey],
    apps: installedApps.getApps(),
    grantedPermissionIds: PERMISSION_IDS.filter(permissions.hasPermission),
    clockOffsetMs: clock.getNowMs() - Date.now(),
  };
  void AsyncStorage.setItem(SNAPSHOT_KEY, JSON.stringify(snapshot));
}

function persistDevice(device: FakeDevice): void {
  const { multiSet } = device.keyValueStorage;
  device.keyValueStorage.multiSet = async (entries) => {
    await multiSet(entries);
    saveSnapshot(device);
  };
  // Permissions, apps and the clock change without a storage write.
  addEventListener('pagehide', () => saveSnapshot(device));
  saveSnapshot(device);
}

function followBrowserClock({ clock }: FakeDevice): void {
  let previousTickMs = Date.now();
  setInterval(() => {
    const tickMs = Date.now();
    clock.advance(Math.max(0, tickMs - previousTickMs));
    previousTickMs = tickMs;
  }, TICK_INTERVAL_MS);
}

export async function createPreviewDevice(): Promise<FakeDevice> {
  const parameters = new URLSearchParams(location.search);
  history.replaceState(null, '', location.pathname);
  const { storedEntries, clockOffsetMs, ...options } = await loadSnapshot(parameters);
  const device = createFakeDevice({
    ...options,
    nowMs: Date.now() + clockOffsetMs,
    locale: navigator.language.startsWith('en-US') ? AMERICAN_LOCALE : BRITISH_LOCALE,
  });
  storedEntries.forEach(([key, value]) => device.keyValueStorage.valuesByKey.set(key, value));
  device.clipboard.copyText = (text) => navigator.clipboard.writeText(text);
  await connectBrowserFiles(device, parameters.has('scenario'));
  await connectBrowserPhotos(device, parameters.has('scenario'));
  addSampleUsage(device);
  followBrowserClock(device);
  persistDevice(device);
  return device;
}
