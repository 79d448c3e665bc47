import type { Grayscale } from '../../app/services/Grayscale';
import type { FakeSystem } from './fakeSystem';

export type FakeGrayscale = Grayscale;

export function createFakeGrayscale(system: FakeSystem): FakeGrayscale {
  return {};
}
