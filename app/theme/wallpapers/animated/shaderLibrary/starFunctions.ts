export const STAR_FUNCTIONS = `
const float3 COOL_STAR = float3(0.72, 0.84, 1.0);
const float3 WARM_STAR = float3(1.0, 0.9, 0.78);
const float METEOR_PERIOD_SECONDS = 24.0;

// A cell holds at most one star, clear of its edges, so no neighboring cell is read.
float3 getStarLayer(float2 point, float cellsPerUnit, float probability, float radius) {
  float2 cell = floor(point * cellsPerUnit);
  float3 random = hashCell(cell + cellsPerUnit);
  if (random.z >= probability) {
    return float3(0);
  }
  float brightness = 1.0 - 0.8 * random.z / probability;
  float2 center = (cell + 0.2 + 0.6 * random.xy) / cellsPerUnit;
  // A star smaller than a pixel would flicker, so it is drawn wider and dimmer.
  float drawnRadius = max(radius, 0.8 * pixelSize);
  float light = getGaussian(distance(point, center), drawnRadius) * radius / drawnRadius;
  float twinkle = 0.78 + 0.22 * sin(getPhase(3.0 + 4.0 * random.x) + TAU * random.y);
  return mix(COOL_STAR, WARM_STAR, random.x) * light * brightness * twinkle;
}

float3 getStarLight(float2 point) {
  return getStarLayer(point, 11.0, 0.3, 0.0024) + 0.6 * getStarLayer(point, 37.0, 0.22, 0.0014);
}

// One meteor crosses the upper sky at the end of each period.
float3 getMeteorLight(float2 point) {
  float cycleCount = countCycles(METEOR_PERIOD_SECONDS);
  float progress = (fract(cycleCount) - 0.95) / 0.05;
  if (progress < 0.0) {
    return float3(0);
  }
  float3 random = hashCell(float2(floor(cycleCount), 3));
  float2 start = float2(0.6 * random.x - 0.1, sceneHeight * (1.0 - 0.45 * random.y));
  float2 fromHead = rotatePoint(point - start, -0.4 - 0.3 * random.z) + float2(0.5 * progress, 0);
  float tail = smoothstep(-0.004, 0.004, fromHead.x) * fadeOut(0.0, 0.17, fromHead.x);
  return COOL_STAR * tail * getGaussian(fromHead.y, 0.0016) * sin(0.5 * TAU * progress);
}
`;
