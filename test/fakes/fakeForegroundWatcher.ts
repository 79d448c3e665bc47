import type { ForegroundWatcher } from '../../app/services/ForegroundWatcher';
import type { FakeSystem } from './fakeSystem';

export type FakeForegroundWatcher = ForegroundWatcher;

export function createFakeForegroundWatcher(system: FakeSystem): FakeForegroundWatcher {
  return {};
}
