import { composeShader } from '../shaderLibrary/composeShader';
import { LANDSCAPE_FUNCTIONS } from '../shaderLibrary/landscapeFunctions';
import { STAR_FUNCTIONS } from '../shaderLibrary/starFunctions';

const SCENE = `
const float3 ZENITH = float3(0.012, 0.02, 0.06);
const float3 HORIZON = float3(0.07, 0.27, 0.31);
const float3 CURTAIN_GREEN = float3(0.1, 1.0, 0.52);
const float3 CURTAIN_TEAL = float3(0.03, 0.5, 0.62);
const float3 CURTAIN_VIOLET = float3(0.46, 0.14, 0.8);
// Overlapping curtains approach this color, on which white text is still legible.
const float3 MAX_CURTAIN_LIGHT = float3(0.66, 0.66, 0.62);
const float3 FOREST = float3(0.008, 0.025, 0.04);
const float3 WATER = float3(0.008, 0.03, 0.055);
const MountainRange MOUNTAINS = MountainRange(
  1.33, 0.22, float3(0.035, 0.09, 0.15), float3(0.015, 0.04, 0.085), float3(0.03, 0.1, 0.15));

// A curtain hangs above the line y = baseY + slope * x. seed makes each one move differently.
float3 getCurtainLight(float2 point, float baseY, float slope, float seed) {
  float altitude = point.y - baseY - slope * point.x;
  if (altitude < -0.35 || altitude > 0.95) {
    return float3(0);
  }
  float bounds = smoothstep(-0.35, -0.15, altitude) * fadeOut(0.45, 0.95, altitude);
  // Rays converge toward the zenith, and crowd together where the curtain folds.
  float x = (point.x - 0.2) * (1.0 + 0.3 * altitude) + seed;
  float foldAngle = 10.0 * x + 1.6 * sin(4.3 * x - getPhase(31.0)) + getPhase(23.0);
  float along = x + 0.055 * sin(foldAngle);
  altitude += 0.075 * sin(4.6 * x + getPhase(41.0)) + 0.036 * sin(foldAngle);

  float rays = 0.62 * getNoise(float2(21.0 * along + getScroll(0.35), getScroll(0.2)))
    + 0.38 * getNoise(float2(74.0 * along - getScroll(0.7), getScroll(0.4)));
  float surge = 0.3 + getNoise(float2(3.0 * along - getScroll(0.14), 5)) + 0.25 * cos(foldAngle);
  float aboveEdge = max(altitude, 0.0);
  float body = smoothstep(-0.03, 0.045, altitude + 0.04 * rays)
    * exp(-aboveEdge / (0.05 + 0.17 * rays * rays)) * (0.7 + 1.6 * rays);

  float3 light = mix(CURTAIN_GREEN, CURTAIN_TEAL, smoothstep(0.02, 0.3, altitude)) * body;
  light += CURTAIN_VIOLET * getGaussian(altitude - 0.22 - 0.16 * rays, 0.19) * (0.1 + 0.26 * rays);
  light += CURTAIN_TEAL * 0.16 * getGaussian(altitude, 0.15);
  return light * surge * bounds;
}

float3 drawSky(float2 point) {
  float3 light = getCurtainLight(point, 0.56, 0.1, 1.2)
    + 0.6 * getCurtainLight(point, 1.06, -0.34, 4.1)
    + 0.5 * smoothstep(-0.4, 0.5, point.x) * getCurtainLight(point, 1.64, 0.6, 8.4);
  float3 sky = mix(ZENITH, HORIZON, exp(-3.0 * (point.y - SHORE_Y)));
  sky += getStarLight(point) + getMeteorLight(point);
  return mix(MAX_CURTAIN_LIGHT, sky, exp(-1.25 * light));
}

float3 drawScene(float2 point) {
  float2 source = reflectInLake(point);
  float3 color = drawMountains(drawSky(source), source * float2(0.8, 1), MOUNTAINS);
  float bankY = SHORE_Y - 0.022 + 0.2 * source.x * source.x;
  color = mix(color, FOREST, getForestCoverage(source - float2(0, bankY), 0.06));
  return mix(color, WATER, getCoverage(point.y - SHORE_Y) * (0.6 - point.y));
}
`;

export const AURORA_SHADER = composeShader(STAR_FUNCTIONS, LANDSCAPE_FUNCTIONS, SCENE);
