type GrayscaleBackend = 'zenRule' | 'secureSettings';
type ColorCorrection = 'off' | 'grayscale' | 'deuteranomaly';

/** The screen, and the two system settings that can make it gray. */
export interface FakeGrayscaleDisplay {
  isGray(): boolean;
  turnOn(backend: GrayscaleBackend): void;
  turnOff(): void;
  /** Android does this when the user revokes Do Not Disturb access. */
  deleteZenRule(): void;
  getColorCorrection(): ColorCorrection;
  setColorCorrection(correction: ColorCorrection): void;
}

export function createFakeGrayscaleDisplay(): FakeGrayscaleDisplay {
  let isZenRuleActive = false;
  let correction: ColorCorrection = 'off';
  let savedCorrection: ColorCorrection | null = null;

  return {
    isGray: () => isZenRuleActive || correction === 'grayscale',
    turnOn(backend) {
      if (backend === 'zenRule') {
        isZenRuleActive = true;
      } else if (correction !== 'grayscale') {
        savedCorrection = correction;
        correction = 'grayscale';
      }
    },
    turnOff() {
      isZenRuleActive = false;
      if (savedCorrection !== null && correction === 'grayscale') {
        correction = savedCorrection;
      }
      savedCorrection = null;
    },
    deleteZenRule() {
      isZenRuleActive = false;
    },
    getColorCorrection: () => correction,
    setColorCorrection(value) {
      correction = value;
    },
  };
}
