import type { UsageSource } from '../../app/services/UsageSource';
import type { FakeSystem } from './fakeSystem';

export type FakeUsageSource = UsageSource;

export function createFakeUsageSource(system: FakeSystem): FakeUsageSource {
  return {};
}
