import { grayscaleModule } from '../../../modules/grayscale';
import type { Grayscale } from '../Grayscale';
import type { AndroidPermission } from './androidPermissions';

export const androidGrayscale: Grayscale = {
  isZenRuleSupported: () => grayscaleModule.isZenRuleSupported(),
  isOn: () => grayscaleModule.isGrayscaleOn(),
  set: (isOn) => grayscaleModule.setGrayscale(isOn),
  setPolicy: ({ intervals, manualOverride }) =>
    grayscaleModule.setPolicy({
      intervals,
      overrideIsOn: manualOverride?.isOn ?? null,
      overrideExpiresAtMs: manualOverride?.expiresAtMs ?? null,
    }),
};

export const grayscalePermission: AndroidPermission = {
  isGranted: () => grayscaleModule.isBackendAvailable(),
  request: () => grayscaleModule.openPolicyAccessSettings(),
};
