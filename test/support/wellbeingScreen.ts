import { screen } from '@testing-library/react-native';
import { createSessionEvents, createTestBucket } from '../fixtures/usage';
import { pressButton, renderApp } from './renderApp';
import { createTestDevice } from './testDevice';

export function createUsageDevice() {
  const device = createTestDevice();
  device.usageSource.setHistory(() => ({
    events: [
      ...createSessionEvents('com.example.maps', '2027-01-17 10:00', '2027-01-17 13:00'),
      ...createSessionEvents('com.example.clips', '09:00', '10:00'),
      ...createSessionEvents('com.example.mail', '10:00', '10:30'),
      ...createSessionEvents('com.example.camera', '11:00', '11:24'),
      ...createSessionEvents('com.chess.android', '12:00', '12:06'),
    ],
    buckets: [
      createTestBucket('com.example.clips', '2027-01-09 03:00', 480),
      createTestBucket('com.example.clips', '2027-01-16 03:00', 300),
    ],
  }));
  return device;
}

export async function openWellbeing(device = createUsageDevice()) {
  await renderApp(device);
  await pressButton('Wellbeing');
  return device;
}

export function getHeading(name: string) {
  return screen.getByRole('heading', { name });
}
