import type { GrayscalePolicy } from '../domain/grayscale/grayscalePolicy';

/** The `grayscale` permission is granted while either backend is available. */
export interface Grayscale {
  /** True from Android 15, where a system screen grants a backend. Otherwise only adb can. */
  isZenRuleSupported(): boolean;
  /** Reads from the system whether Tarn's grayscale is active. The user can end it there. */
  isOn(): Promise<boolean>;
  /** Switches the screen now, on the user's request. Rejects if the system refuses. */
  set(isOn: boolean): Promise<void>;
  /**
   * Stores `policy` and applies it now, at each boundary, at boot and after a clock or zone change.
   * With no backend available it only stores it. Rejects if an available backend refuses.
   */
  setPolicy(policy: GrayscalePolicy): Promise<void>;
}
