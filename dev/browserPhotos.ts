import type { FakeDevice } from '../test/fakes/fakeDevice';

export async function connectBrowserPhotos(device: FakeDevice, isNewScenario: boolean): Promise<void> {}
