import { composeShader } from '../shaderLibrary/composeShader';

const SCENE = `
const float3 CANOPY = float3(0.012, 0.045, 0.065);
const float3 MIST = float3(0.11, 0.35, 0.35);
const float3 SILHOUETTE = float3(0.006, 0.025, 0.03);
const float3 MOONLIGHT = float3(0.05, 0.11, 0.13);
const float3 FIREFLY_CORE = float3(1.0, 0.98, 0.66);
const float3 GREEN_GLOW = float3(0.62, 0.9, 0.16);
const float3 AMBER_GLOW = float3(1.0, 0.76, 0.16);

float getTrunkCoverage(float2 point, float trunksPerUnit, float groundY) {
  float gridX = point.x * trunksPerUnit;
  float3 random = hashCell(float2(floor(gridX), floor(7.0 * trunksPerUnit)));
  float height = max(point.y - groundY, 0.0);
  float centerX = 0.3 + 0.4 * random.x + 0.16 * (random.y - 0.5) * height
    + 0.018 * sin(5.0 * height + TAU * random.z);
  float halfWidth = (0.045 + 0.075 * random.z) * (1.0 - 0.2 * height + 0.7 * exp(-16.0 * height));
  return getCoverage((abs(fract(gridX) - centerX) - halfWidth) / trunksPerUnit);
}

// Returns the coverage of a row of trunks and of the undergrowth at their feet.
float getTreeLayerCoverage(float2 point, float trunksPerUnit, float groundY) {
  float trunks = getTrunkCoverage(point, trunksPerUnit, groundY);
  if (point.y > groundY + 0.1) {
    return trunks;
  }
  float bushHeight = 0.07 * getNoise(float2(6.0 * point.x, trunksPerUnit));
  float leaves = 0.02 * getNoise(85.0 * point);
  return max(trunks, getCoverage(point.y - groundY - bushHeight - leaves));
}

float getGrassCoverage(float2 point, float bladesPerUnit, float maxHeight, float lean) {
  if (point.y > maxHeight) {
    return 0.0;
  }
  float wind = 0.16 * sin(getPhase(7.0) + 3.0 * point.x);
  float bend = lean + wind + 0.35 * sin(13.0 * point.x + bladesPerUnit);
  float gridX = (point.x - bend * point.y * point.y) * bladesPerUnit;
  float3 random = hashCell(float2(floor(gridX), bladesPerUnit));
  float taper = 1.0 - point.y / (maxHeight * (0.3 + 0.65 * random.x));
  float blade = abs(fract(gridX) - 0.35 - 0.3 * random.y) - 0.3 * taper;
  return getCoverage(blade / bladesPerUnit) * smoothstep(0.0, 0.05, taper);
}

float3 drawForest(float2 point) {
  float wisps = getNoise(point * float2(2, 5) + float2(getScroll(0.07), 0));
  float clearing = exp(-1.7 * length((point - float2(0.08, 0.55)) * float2(1.2, 0.8)));
  float3 air = mix(CANOPY, MIST, clearing * (0.9 + 0.3 * wisps));
  float3 color = mix(air, SILHOUETTE, 0.17 * getTreeLayerCoverage(point, 13.0, 0.42));
  color = mix(color, mix(air, SILHOUETTE, 0.42), getTreeLayerCoverage(point, 6.0, 0.31));
  color = mix(color, mix(air, SILHOUETTE, 0.74), getTreeLayerCoverage(point, 2.6, 0.17));

  float beamSlope = (point.x - 0.9) / (sceneHeight + 0.7 - point.y);
  float beams = getNoise(float2(17.0 * beamSlope, getScroll(0.07)));
  float beamBounds = getGaussian(beamSlope + 0.4, 0.25) * smoothstep(0.1, 0.9, point.y);
  return color + MOONLIGHT * beams * beams * beamBounds;
}

// Each firefly wanders inside its own cell, and its glow ends before the cell does.
float3 getFireflyLight(float2 point, float cellsPerUnit, float coreRadius) {
  float2 grid = point * cellsPerUnit + 0.37 * cellsPerUnit;
  float rowOffset = hashCell(float2(floor(grid.y), cellsPerUnit)).x;
  grid.x += rowOffset + 0.6 * sin(getPhase(50.0 + 30.0 * rowOffset) + TAU * rowOffset);
  float3 random = hashCell(floor(grid) + 5.0 * cellsPerUnit);
  float rowY = floor(grid.y) / cellsPerUnit - 0.37;
  if (random.z > 0.14 + 0.72 * getGaussian(rowY - 0.35, 0.65)) {
    return float3(0);
  }
  float2 slowPhase = float2(getPhase(13.0 + 9.0 * random.x), getPhase(11.0 + 9.0 * random.y));
  float2 fastPhase = float2(getPhase(6.0), getPhase(4.5));
  float2 center = 0.5 + 0.2 * sin(slowPhase + TAU * random.yx);
  center += 0.04 * sin(fastPhase + TAU * random.xy);
  float offset = distance(fract(grid), center);
  float pulse = smoothstep(-1.1, 0.9, sin(getPhase(3.5 + 3.0 * random.y) + 40.0 * random.x));
  float glow = 0.9 * exp(-12.0 * offset) * fadeOut(0.04, 0.26, offset);
  float core = getGaussian(offset / cellsPerUnit, max(coreRadius, pixelSize));
  return (mix(GREEN_GLOW, AMBER_GLOW, random.y) * glow + FIREFLY_CORE * core) * pulse;
}

float3 drawScene(float2 point) {
  float3 color = drawForest(point) + 0.45 * getFireflyLight(point, 10.0, 0.002);
  color = mix(color, 2.0 * SILHOUETTE, getGrassCoverage(point, 47.0, 0.27, -0.3));
  color += 0.85 * getFireflyLight(point, 5.0, 0.0036);
  color = mix(color, SILHOUETTE, getGrassCoverage(point, 29.0, 0.36, 0.35));
  return color + getFireflyLight(point, 3.0, 0.006);
}
`;

export const FIREFLIES_SHADER = composeShader(SCENE);
