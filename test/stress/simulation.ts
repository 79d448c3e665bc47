import type { ReminderPolicy } from '../../app/domain/reminders/reminderPolicy';
import { type AppRuntime, createAppRuntime } from '../../app/runtime/createAppRuntime';
import type { FakeDevice } from '../fakes/fakeDevice';
import { createSeededRandom } from '../fixtures/seededRandom';
import { createDeviceWithData } from '../support/backup';
import { cloneUserData, readStoredData, toUserData, type UserData } from './userData';

export const SLOW_WRITE_MS = 500;

export interface Simulation {
  device: FakeDevice;
  runtime: AppRuntime;
  /** The data after every accepted change. */
  expectedData: UserData;
  /** The earlier versions that storage may still hold while a write is pending or has failed. */
  staleVersions: UserData[];
  backup: { text: string; data: UserData } | null;
  pendingWriteCount: number;
  reminderPolicy: ReminderPolicy;
  pickInteger(min: number, max: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

export type SimulationAction = (simulation: Simulation) => void | Promise<void>;

function recordDeviceCalls(simulation: Simulation): void {
  const { keyValueStorage, notifier } = simulation.device;
  const { multiSet } = keyValueStorage;
  const { setReminderPolicy } = notifier;
  keyValueStorage.multiSet = (entries) => {
    simulation.pendingWriteCount += 1;
    return multiSet(entries).finally(() => (simulation.pendingWriteCount -= 1));
  };
  notifier.setReminderPolicy = (policy) => {
    simulation.reminderPolicy = policy;
    return setReminderPolicy(policy);
  };
}

/** Unlike `waitUntilIdle`, it neither retries a failed write nor waits for a slow one. */
export function drainMicrotasks(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

export async function startSimulation(seed: number): Promise<Simulation> {
  const getRandom = createSeededRandom(seed);
  const device = createDeviceWithData();
  const simulation: Simulation = {
    device,
    runtime: createAppRuntime(device),
    expectedData: toUserData(readStoredData(device)),
    staleVersions: [],
    backup: null,
    pendingWriteCount: 0,
    reminderPolicy: {},
    pickInteger: (min, max) => min + Math.floor(getRandom() * (max - min + 1)),
    pickItem: <Item>(items: readonly Item[]) =>
      items[Math.floor(getRandom() * items.length)] as Item,
  };
  recordDeviceCalls(simulation);
  await drainMicrotasks();
  return simulation;
}

export function hasReadFailure({ runtime }: Simulation): boolean {
  return Object.keys(runtime.database.health.getState().readFailuresByKey).length > 0;
}

/** Runs `editExpectedData` if the app accepted a change. Only a reported failure excuses a refusal. */
export function recordChange(
  simulation: Simulation,
  isAccepted: boolean,
  editExpectedData: (data: UserData) => unknown,
): void {
  if (isAccepted) {
    simulation.staleVersions.push(cloneUserData(simulation.expectedData));
    editExpectedData(simulation.expectedData);
  } else if (!hasReadFailure(simulation)) {
    throw new Error('A valid change was refused while readFailuresByKey was empty');
  }
}

/** Changes that were not yet saved die with the process, so the model continues from storage. */
export function restartProcess(simulation: Simulation): void {
  const { device } = simulation;
  device.killProcess();
  simulation.pendingWriteCount = 0;
  simulation.staleVersions = [];
  simulation.expectedData = toUserData(readStoredData(device));
  simulation.runtime = createAppRuntime(device);
}
