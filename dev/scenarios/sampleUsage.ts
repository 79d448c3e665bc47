import type { FakeDevice } from '../../test/fakes/fakeDevice';

export function addSampleUsage(device: FakeDevice): void {}
