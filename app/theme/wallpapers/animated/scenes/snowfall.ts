import { composeShader } from '../shaderLibrary/composeShader';
import { LANDSCAPE_FUNCTIONS } from '../shaderLibrary/landscapeFunctions';

const SCENE = `
const float3 ZENITH = float3(0.035, 0.06, 0.14);
const float3 HAZE = float3(0.24, 0.33, 0.5);
const float3 FAR_FOREST = float3(0.15, 0.22, 0.37);
const float3 NEAR_FOREST = float3(0.045, 0.085, 0.17);
const float3 LIT_SNOW = float3(0.43, 0.53, 0.71);
const float3 SHADED_SNOW = float3(0.14, 0.21, 0.37);
const float3 FLAKE = float3(0.9, 0.95, 1.0);
const float3 CABIN_WALL = float3(0.13, 0.09, 0.13);
const float3 LAMPLIGHT = float3(1.0, 0.72, 0.34);
const float2 CABIN_POSITION = float2(0.2, 0.275);
const MountainRange MOUNTAINS =
  MountainRange(1.58, 0.34, float3(0.42, 0.51, 0.69), float3(0.23, 0.31, 0.49), HAZE);

float3 drawSnowbank(float3 background, float2 point, float crestY) {
  float depth = crestY - point.y;
  float3 snow = mix(SHADED_SNOW, LIT_SNOW, exp(-8.0 * max(depth, 0.0)));
  return mix(background, snow, getCoverage(-depth));
}

// point is relative to the middle of the cabin's floor.
float3 drawCabin(float3 color, float2 point) {
  float smokeY = point.y - 0.085;
  float smokeX = point.x - 0.028 - 0.12 * smokeY * (3.0 + sin(45.0 * smokeY - getPhase(5.0)));
  float smoke = getGaussian(smokeX, 0.004 + 0.13 * abs(smokeY)) * fadeOut(0.0, 0.15, smokeY);
  color = mix(color, LIT_SNOW, 0.7 * smoke * step(0.0, smokeY));

  float aboveRoof = point.y - 0.074 + 0.75 * abs(point.x);
  float chimney = max(abs(point.x - 0.028) - 0.006, abs(point.y - 0.07) - 0.016);
  float walls = max(max(abs(point.x) - 0.047, aboveRoof), -point.y);
  float roof = max(abs(aboveRoof - 0.003) - 0.007, abs(point.x) - 0.06);
  float2 fromPane = abs(abs(point - float2(0, 0.028)) - 0.007);
  color = mix(color, CABIN_WALL, getCoverage(min(walls, chimney)));
  color = mix(color, 1.3 * LIT_SNOW, getCoverage(roof));
  color = mix(color, LAMPLIGHT, getCoverage(max(fromPane.x, fromPane.y) - 0.0056));

  float halo = getGaussian(distance(point, float2(0, 0.028)), 0.04);
  float spill = getGaussian(length((point + float2(0, 0.018)) * float2(1, 4)), 0.065);
  return color + LAMPLIGHT * 0.26 * (halo + spill);
}

float3 drawLandscape(float3 color, float2 point) {
  color = drawMountains(color, point * float2(0.6, 1), MOUNTAINS);
  float farY = 0.31 + 0.02 * sin(6.0 * point.x + 2.0);
  color = mix(color, FAR_FOREST, getForestCoverage(point - float2(0, farY), 0.07));
  float middleY = 0.275 + 0.016 * sin(5.0 * point.x + 0.4);
  float middleForest = getForestCoverage(point - float2(1.4, middleY - 0.01), 0.13);
  color = mix(color, mix(FAR_FOREST, NEAR_FOREST, 0.55), middleForest);
  color = drawCabin(drawSnowbank(color, point, middleY), point - CABIN_POSITION);

  float nearY = 0.15 - 0.05 * sin(3.6 * point.x + 0.2);
  float2 fromNearRow = point - float2(-0.14, 0.16);
  float nearPines = getPineRowCoverage(fromNearRow, 0.32) * step(fromNearRow.x, 0.0);
  return drawSnowbank(mix(color, NEAR_FOREST, nearPines), point, nearY);
}

// A layer is a falling grid with at most one flake in each cell. Larger cells read as nearer.
float getFlakeCoverage(float2 point, float cellsPerUnit, float radius, float blur) {
  float2 drift = float2(-getScroll(0.1), getScroll(0.32 + 0.012 * cellsPerUnit));
  float2 grid = point * cellsPerUnit + drift;
  grid.x += 0.45 * sin(1.7 * point.y + getPhase(19.0) + cellsPerUnit);
  grid.y += hashCell(float2(floor(grid.x), cellsPerUnit)).x;
  float3 random = hashCell(floor(grid) + cellsPerUnit);
  if (random.z > 0.62) {
    return 0.0;
  }
  float2 center = 0.25 + 0.5 * random.xy;
  center.x += 0.12 * sin(getPhase(4.0 + 4.0 * random.y) + TAU * random.x);
  float offset = distance(fract(grid), center) / cellsPerUnit;
  float flakeRadius = radius * (0.6 + random.z);
  float softness = blur * flakeRadius + pixelSize;
  return fadeOut(flakeRadius - softness, flakeRadius + softness, offset);
}

float3 drawScene(float2 point) {
  float clouds = getNoise(point * float2(1.8, 3.2) - float2(getScroll(0.04), 0));
  float3 color = mix(ZENITH, HAZE, exp(-1.7 * max(point.y - SHORE_Y, 0.0)) * (0.8 + 0.3 * clouds));
  if (point.y < SHORE_Y + MOUNTAINS.height) {
    color = drawLandscape(color, point);
  }
  color = mix(color, FLAKE, 0.3 * getFlakeCoverage(point, 23.0, 0.0016, 0.2));
  color = mix(color, FLAKE, 0.52 * getFlakeCoverage(point, 11.0, 0.0032, 0.3));
  color = mix(color, FLAKE, 0.72 * getFlakeCoverage(point, 5.0, 0.006, 0.45));
  return mix(color, FLAKE, 0.24 * getFlakeCoverage(point, 3.0, 0.016, 0.8));
}
`;

export const SNOWFALL_SHADER = composeShader(LANDSCAPE_FUNCTIONS, SCENE);
