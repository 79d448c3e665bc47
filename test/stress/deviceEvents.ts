import { MINUTES_PER_DAY, MINUTES_PER_HOUR, MS_PER_MINUTE } from '../../app/domain/time/timeOfDay';
import { changeTimeZone } from '../support/testDevice';
import {
  type SimulationAction,
  restartProcess,
  type Simulation,
  SLOW_WRITE_MS,
} from './simulation';

const TIME_ZONES = ['UTC', 'Europe/Berlin', 'America/Los_Angeles', 'Asia/Tokyo'];

function advanceClock({ device, pickInteger }: Simulation): void {
  const maxMinutes = device.lifecycle.isActive() ? MINUTES_PER_HOUR : MINUTES_PER_DAY;
  device.clock.advance(pickInteger(1, maxMinutes) * MS_PER_MINUTE);
}

function setClock({ device: { clock }, pickInteger, pickItem }: Simulation): void {
  const maxMinutes = pickItem([30, MINUTES_PER_DAY, 40 * MINUTES_PER_DAY]);
  clock.setTime(clock.getNowMs() + pickInteger(-maxMinutes, maxMinutes) * MS_PER_MINUTE);
}

function changeToRandomTimeZone({ device, pickItem }: Simulation): void {
  changeTimeZone(device, pickItem(TIME_ZONES));
}

function toggleForeground({ device: { lifecycle } }: Simulation): void {
  lifecycle.setActive(!lifecycle.isActive());
}

function rebootDevice(simulation: Simulation): void {
  simulation.device.reboot(simulation.pickInteger(1, MINUTES_PER_DAY) * MS_PER_MINUTE);
  restartProcess(simulation);
}

function changeWriteBehavior({ device, pickItem }: Simulation): void {
  device.keyValueStorage.setWriteDelay(pickItem([0, 0, SLOW_WRITE_MS]));
  device.keyValueStorage.setDiskFull(pickItem([false, false, false, true]));
}

export function finishWrite({ device }: Simulation): void {
  device.clock.advance(SLOW_WRITE_MS);
}

function restartWithReadFailure(simulation: Simulation): void {
  const { keyValueStorage } = simulation.device;
  keyValueStorage.failNextRead(simulation.pickItem([...keyValueStorage.valuesByKey.keys()]));
  restartProcess(simulation);
}

function failNextKeyListing({ device: { keyValueStorage } }: Simulation): void {
  const { getAllKeys } = keyValueStorage;
  keyValueStorage.getAllKeys = () => {
    keyValueStorage.getAllKeys = getAllKeys;
    return Promise.reject(new Error('disk I/O error while listing keys'));
  };
}

export const DEVICE_EVENTS: SimulationAction[] = [
  advanceClock,
  setClock,
  toggleForeground,
  changeWriteBehavior,
  finishWrite,
];

export const RARE_DEVICE_EVENTS: SimulationAction[] = [
  changeToRandomTimeZone,
  restartProcess,
  rebootDevice,
  restartWithReadFailure,
  failNextKeyListing,
];
