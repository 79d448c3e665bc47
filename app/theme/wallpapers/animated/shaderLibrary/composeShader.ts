import { LOOP_DURATION_MS } from '../../../../domain/wallpapers/animated/frameTiming';

const UNIFORMS = `
uniform float2 canvasSize;
uniform float sceneHeight;
uniform float pixelSize;
uniform float loopProgress;
`;

const SHAPE_FUNCTIONS = `
const float TAU = 6.2831853;

// smoothstep is undefined for reversed edges, and some GPUs return 0 for them.
float fadeOut(float start, float end, float value) {
  return 1.0 - smoothstep(start, end, value);
}

// Returns 1 inside a shape, where signedDistance is negative, with an antialiased edge.
float getCoverage(float signedDistance) {
  return fadeOut(-pixelSize, pixelSize, signedDistance);
}

float getGaussian(float offset, float radius) {
  return exp(-offset * offset / (radius * radius));
}

float2 rotatePoint(float2 point, float angle) {
  return point * cos(angle) + float2(-point.y, point.x) * sin(angle);
}
`;

const NOISE_FUNCTIONS = `
// Noise tiles after this many cells, which keeps its inputs small and lets a scroll wrap around.
const float NOISE_PERIOD = 128.0;

// Returns three pseudorandom values in [0, 1) for an integer cell.
float3 hashCell(float2 cell) {
  float2 tiled = mod(cell, NOISE_PERIOD);
  float3 seed = tiled.x * float3(0.3719, 0.7543, 0.5179) + tiled.y * float3(0.5693, 0.2917, 0.8311);
  seed = 5.3 + 19.0 * fract(seed + float3(0.17, 0.43, 0.71));
  return fract(seed * (seed.yzx + seed.zxy));
}

float getNoise(float2 point) {
  float2 cell = floor(point);
  float2 weight = smoothstep(0.0, 1.0, point - cell);
  float lower = mix(hashCell(cell).x, hashCell(cell + float2(1, 0)).x, weight.x);
  float upper = mix(hashCell(cell + float2(0, 1)).x, hashCell(cell + 1.0).x, weight.x);
  return mix(lower, upper, weight.y);
}

float getFractalNoise(float2 point) {
  // Rotates and scales each octave. Its entries are integers, so the sum still tiles.
  const float2x2 NEXT_OCTAVE = float2x2(2, 1, -1, 2);
  float2 finer = NEXT_OCTAVE * point;
  return 0.56 * getNoise(point) + 0.29 * getNoise(finer) + 0.15 * getNoise(NEXT_OCTAVE * finer);
}
`;

const TIME_FUNCTIONS = `
const float LOOP_SECONDS = ${LOOP_DURATION_MS}.0 / 1000.0;

// Returns the cycles elapsed. periodSeconds is rounded so that whole cycles fill the loop.
float countCycles(float periodSeconds) {
  return loopProgress * floor(LOOP_SECONDS / periodSeconds + 0.5);
}

float getPhase(float periodSeconds) {
  return TAU * fract(countCycles(periodSeconds));
}

// Returns a steadily growing offset for noise or for a grid of cells.
float getScroll(float cellsPerSecond) {
  return NOISE_PERIOD * fract(countCycles(NOISE_PERIOD / cellsPerSecond));
}
`;

const MAIN_FUNCTION = `
half4 main(float2 position) {
  float2 point = float2(position.x - 0.5 * canvasSize.x, canvasSize.y - position.y);
  point *= sceneHeight / canvasSize.y;
  // Dithering hides the banding of dark gradients on an 8-bit surface.
  float dither = (hashCell(floor(point / pixelSize)).x - 0.5) / 255.0;
  return half4(saturate(drawScene(point) + dither), 1.0);
}
`;

/**
 * Returns an SkSL program from `sources`, the last of which defines `float3 drawScene(float2 point)`.
 * A point is in scene units: the origin is the bottom center, y points up, and a portrait screen is
 * 1 wide. Home's widgets rarely cover y < 0.8, so that is where a scene puts its subject.
 */
export function composeShader(...sources: string[]): string {
  return [
    UNIFORMS,
    SHAPE_FUNCTIONS,
    NOISE_FUNCTIONS,
    TIME_FUNCTIONS,
    ...sources,
    MAIN_FUNCTION,
  ].join('');
}
