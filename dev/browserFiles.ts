import type { FakeDevice } from '../test/fakes/fakeDevice';

export async function connectBrowserFiles(device: FakeDevice, isNewScenario: boolean): Promise<void> {}
