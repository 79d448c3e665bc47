import { composeShader } from '../shaderLibrary/composeShader';
import { STAR_FUNCTIONS } from '../shaderLibrary/starFunctions';

const SCENE = `
const float3 SPACE = float3(0.014, 0.014, 0.045);
const float3 HALO = float3(0.1, 0.08, 0.26);
const float3 CORE = float3(1.0, 0.7, 0.42);
const float3 INNER_ARM = float3(0.78, 0.52, 0.8);
const float3 OUTER_ARM = float3(0.3, 0.5, 1.0);
const float3 EMISSION_NEBULA = float3(1.0, 0.26, 0.52);
// Dust absorbs more blue than red, which turns its thin edges brown.
const float3 DUST_ABSORPTION = float3(1.2, 1.6, 1.9);
const float2 CORE_POSITION = float2(-0.07, 0.5);
const float DISK_ROTATION = 0.55;
const float2 DISK_RADII = float2(0.8, 0.5);
const float ARM_WINDING = 7.6;
const float ROTATION_PERIOD_SECONDS = 240.0;

// disk is a point in the galaxy's own rotating plane, where its radius is 1.
float3 getDiskLight(float2 disk) {
  float radius = length(disk);
  if (radius > 1.0) {
    return float3(0);
  }
  float clouds = getFractalNoise(6.0 * disk + 30.0);
  float detail = getFractalNoise(23.0 * disk + 3.0 * clouds);
  // Two logarithmic spiral arms, frayed by the noise, with fainter spurs between them.
  float armAngle = 2.0 * atan(disk.y, disk.x) + ARM_WINDING * log(radius + 0.05);
  armAngle += 1.4 * (clouds - 0.5);
  float arms = pow(saturate(0.5 + 0.5 * cos(armAngle)), 2.5);
  arms += 0.2 * smoothstep(0.2, 0.6, radius) * pow(saturate(-cos(armAngle)), 4.0);
  float falloff = exp(-1.9 * radius) * fadeOut(0.55, 1.0, radius);
  float outsideCore = smoothstep(0.04, 0.22, radius);

  float3 tint = mix(CORE, INNER_ARM, smoothstep(0.05, 0.28, radius));
  tint = mix(tint, OUTER_ARM, smoothstep(0.18, 0.52, radius));
  float3 light = tint * falloff * mix(0.9, 0.22 + arms * (1.25 + 1.3 * detail), outsideCore);
  light += EMISSION_NEBULA * 1.6 * falloff * arms * outsideCore * smoothstep(0.64, 0.86, detail);

  float dustLane = smoothstep(0.1, 1.0, cos(armAngle + 0.95));
  float filaments = 0.3 + 0.6 * fadeOut(0.0, 0.16, abs(detail - 0.45));
  light *= exp(-DUST_ABSORPTION * dustLane * outsideCore * filaments);

  float starDensity = (0.08 + arms) * fadeOut(0.6, 1.0, radius);
  float3 stars = 0.7 * getStarLayer(disk, 105.0, 0.8, 0.0018)
    + 1.5 * getStarLayer(disk, 36.0, 0.5, 0.003);
  return light + stars * starDensity;
}

float3 drawScene(float2 point) {
  float2 fromCore = rotatePoint(point - CORE_POSITION, -DISK_ROTATION);
  float2 disk = rotatePoint(fromCore / DISK_RADII, -getPhase(ROTATION_PERIOD_SECONDS));
  float bulgeRadius = length(fromCore * float2(1, 1.4));
  float3 bulgeLight = CORE * (5.0 * exp(-44.0 * bulgeRadius) + 0.5 * exp(-14.0 * bulgeRadius));

  float haze = exp(-0.7 * length(disk)) * (0.5 + 0.7 * getNoise(2.5 * point + 7.0));
  float3 background = SPACE + HALO * haze + getStarLight(point);
  return mix(float3(1), background, exp(-getDiskLight(disk) - bulgeLight));
}
`;

export const GALAXY_SHADER = composeShader(STAR_FUNCTIONS, SCENE);
