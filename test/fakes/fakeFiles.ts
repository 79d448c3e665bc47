import type { Files } from '../../app/services/Files';

export type FakeFiles = Files;

export function createFakeFiles(): FakeFiles {
  return {};
}
