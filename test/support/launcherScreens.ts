import { screen, within } from '@testing-library/react-native';
import { createAppReference } from '../../app/domain/apps/appReferences';
import type { InstalledApp } from '../../app/domain/apps/installedApp';
import { DEFAULT_SETTINGS, type Settings } from '../../app/domain/settings/settings';
import { MS_PER_MINUTE } from '../../app/domain/time/timeOfDay';
import {
  FAVORITE_APPS_COLLECTION,
  FOCUS_CONFIG_COLLECTION,
  FOCUS_SESSION_COLLECTION,
  SETTINGS_COLLECTION,
} from '../../app/storage/collections';
import type { FakeDevice } from '../fakes/fakeDevice';
import { createTestApp, TEST_APPS } from '../fixtures/apps';
import { createRunningSession, createTestFocusConfig } from '../fixtures/focus';
import { longPressControl, pressButton, renderApp } from './renderApp';
import { createTestDevice, seedCollection } from './testDevice';

export function createDeviceWithFavorites(labels: string[], apps: InstalledApp[] = TEST_APPS) {
  const device = createTestDevice({ apps });
  const references = labels.map((label) => createAppReference(createTestApp(label)));
  seedCollection(device, FAVORITE_APPS_COLLECTION, references);
  return device;
}

export function createDeviceWithSettings(changes: Partial<Settings>) {
  const device = createTestDevice();
  seedCollection(device, SETTINGS_COLLECTION, { ...DEFAULT_SETTINGS, ...changes });
  return device;
}

/** Returns a phone in a work phase that blocks Clips, which is also a favorite. */
export function createDeviceBlockingClips() {
  const device = createDeviceWithFavorites(['Clips']);
  const config = createTestFocusConfig({
    blockEnabled: true,
    blockedPackages: ['com.example.clips'],
  });
  seedCollection(device, FOCUS_CONFIG_COLLECTION, config);
  seedCollection(
    device,
    FOCUS_SESSION_COLLECTION,
    createRunningSession(device.clock.getNowMs() + MS_PER_MINUTE),
  );
  return device;
}

export async function openDrawer(device: FakeDevice = createTestDevice()) {
  await renderApp(device);
  await pressButton('Apps');
  return device;
}

export async function chooseAppAction(appName: string, actionName: string) {
  await longPressControl('button', appName);
  await pressButton(actionName);
}

export function listFavoriteNames() {
  return within(screen.getByLabelText('Favorite apps'))
    .queryAllByRole('button')
    .map((button) => button.props.accessibilityLabel);
}
