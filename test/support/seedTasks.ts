import type { Task } from '../../app/domain/tasks/task';
import { TASKS_COLLECTION } from '../../app/storage/collections';
import { createTestDevice, seedCollection } from './testDevice';

export function createDeviceWithTasks(tasks: Task[]) {
  const device = createTestDevice();
  seedCollection(device, TASKS_COLLECTION, tasks);
  return device;
}
