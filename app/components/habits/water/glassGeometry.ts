export const GLASS_WIDTH = 120;
export const GLASS_HEIGHT = 176;

export const GLASS_OUTER_PATH =
  'M6 2H114Q118 2 117.7 6L105.5 158Q104.2 174 88 174H32Q15.8 174 14.5 158L2.3 6Q2 2 6 2Z';
export const GLASS_INNER_PATH = 'M7 3H113L101 153Q100 165 88 165H32Q20 165 19 153Z';
export const GLASS_HIGHLIGHT_PATH = 'M21 32L29.5 142';

const EMPTY_SURFACE_Y = 165;
const FULL_SURFACE_Y = 16;
/** Below this level the wave flattens, so that an empty glass shows no crest. */
const FULL_AMPLITUDE_LEVEL = 0.08;
const SAMPLE_INTERVAL = 4;

/** Returns the area under one period of a sine wave. `level` is from 0 (empty) to 1 (full). */
export function buildWaterPath(level: number, amplitude: number, phase: number): string {
  'worklet';
  const surfaceY = EMPTY_SURFACE_Y + (FULL_SURFACE_Y - EMPTY_SURFACE_Y) * level;
  const dampedAmplitude = amplitude * Math.min(1, level / FULL_AMPLITUDE_LEVEL);
  let path = `M0 ${GLASS_HEIGHT}`;
  for (let x = 0; x <= GLASS_WIDTH; x += SAMPLE_INTERVAL) {
    const y = surfaceY + dampedAmplitude * Math.sin((2 * Math.PI * x) / GLASS_WIDTH + phase);
    path += `L${x} ${y.toFixed(2)}`;
  }
  return `${path}V${GLASS_HEIGHT}Z`;
}
