import { useEffect, useRef } from 'react';
import {
  Easing,
  type SharedValue,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

const IDLE_AMPLITUDE = 3.5;
const PEAK_AMPLITUDE = 8;
const ATTACK_DURATION_MS = 200;
const DECAY_DURATION_MS = 1100;
const PHASE_STEP = 4 * Math.PI;

interface WaveAnimation {
  amplitude: SharedValue<number>;
  /** In radians. */
  phase: SharedValue<number>;
}

/** Runs one short wave each time `volumeMl` changes. Nothing animates between changes. */
export function useWaveAnimation(volumeMl: number): WaveAnimation {
  const amplitude = useSharedValue(IDLE_AMPLITUDE);
  const phase = useSharedValue(0);
  const previousVolumeMl = useRef(volumeMl);

  useEffect(() => {
    if (volumeMl === previousVolumeMl.current) {
      return;
    }
    previousVolumeMl.current = volumeMl;
    amplitude.set(
      withSequence(
        withTiming(PEAK_AMPLITUDE, { duration: ATTACK_DURATION_MS }),
        withTiming(IDLE_AMPLITUDE, { duration: DECAY_DURATION_MS }),
      ),
    );
    phase.set(
      withTiming(phase.get() + PHASE_STEP, {
        duration: ATTACK_DURATION_MS + DECAY_DURATION_MS,
        easing: Easing.out(Easing.quad),
      }),
    );
  }, [amplitude, phase, volumeMl]);

  return { amplitude, phase };
}
