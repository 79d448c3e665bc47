import type { SystemBars, SystemBarsAppearance } from '../../app/services/SystemBars';

export interface FakeSystemBars extends SystemBars {
  getAppearance(): SystemBarsAppearance | null;
}

export function createFakeSystemBars(): FakeSystemBars {
  let currentAppearance: SystemBarsAppearance | null = null;
  return {
    getAppearance: () => currentAppearance,
    setAppearance(appearance) {
      currentAppearance = appearance;
    },
  };
}
