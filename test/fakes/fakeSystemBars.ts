import type { SystemBars } from '../../app/services/SystemBars';

export type FakeSystemBars = SystemBars;

export function createFakeSystemBars(): FakeSystemBars {
  return {};
}
