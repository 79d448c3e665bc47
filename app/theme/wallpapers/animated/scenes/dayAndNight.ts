import { composeShader } from '../shaderLibrary/composeShader';
import { LANDSCAPE_FUNCTIONS } from '../shaderLibrary/landscapeFunctions';
import { STAR_FUNCTIONS } from '../shaderLibrary/starFunctions';

const SCENE = `
uniform float4 zenithColor;
uniform float4 midSkyColor;
uniform float4 horizonColor;
uniform float4 cloudColor;
uniform float4 landColor;
uniform float arcProgress;
uniform float isDaytime;

const float3 SUN = float3(1.0, 0.99, 0.92);
const float3 SUN_GLOW = float3(1.0, 0.9, 0.62);
const float SUN_RADIUS = 0.044;
const float3 MOON = float3(0.93, 0.91, 0.82);
const float3 MOON_GLOW = float3(0.14, 0.17, 0.24);
const float MOON_RADIUS = 0.036;
// The arc passes above the mountains and below Home's favorites.
const float PEAK_Y = 0.54;
const float RISE_Y = 0.345;
const float3 FOREST_TINT = float3(0.5, 0.68, 0.62);

float2 getArcPosition() {
  return float2(0.76 * (arcProgress - 0.5), mix(RISE_Y, PEAK_Y, sin(0.5 * TAU * arcProgress)));
}

float3 drawSun(float3 color, float2 point) {
  float offset = distance(point, getArcPosition()) - SUN_RADIUS;
  color = mix(color, SUN, 0.45 * exp(-5.0 * max(offset, 0.0)));
  color = mix(color, SUN_GLOW, 0.85 * exp(-20.0 * max(offset, 0.0)));
  return mix(color, SUN, getCoverage(0.5 * offset));
}

float3 drawMoonAndStars(float3 color, float2 point) {
  float2 fromMoon = point - getArcPosition();
  float disk = getCoverage(length(fromMoon) - MOON_RADIUS);
  float darkness = fadeOut(0.08, 0.42, color.r);
  color += (getStarLight(point) + getMeteorLight(point)) * darkness * (1.0 - disk);

  // The moon fades in after sunset and out before sunrise.
  float opacity = fadeOut(0.44, 0.5, abs(arcProgress - 0.5));
  float shadowOffset = distance(fromMoon / MOON_RADIUS, float2(-0.5, 0.28));
  color += MOON_GLOW * exp(-10.0 * length(fromMoon)) * opacity;
  return mix(color, MOON, disk * opacity * mix(0.05, 1.0, smoothstep(0.86, 1.02, shadowOffset)));
}

float3 drawClouds(float3 color, float2 point) {
  // Perspective makes the clouds smaller and flatter toward the horizon.
  float2 ceiling = float2(3.4 * point.x, 17.0) / (point.y + 0.55) + float2(-getScroll(0.035), 3);
  float density = 0.92 * getFractalNoise(ceiling) + 0.08 * getNoise(11.0 * ceiling);
  float opacity = smoothstep(0.5, 0.78, density) * smoothstep(0.33, 0.6, point.y);
  float belowClock = fadeOut(0.45, 0.85, point.y / sceneHeight);
  return mix(color, cloudColor.rgb, opacity * mix(0.2, 0.9, belowClock));
}

float3 drawSky(float2 point) {
  float altitude = (point.y - SHORE_Y) / (sceneHeight - SHORE_Y);
  float3 color = mix(horizonColor.rgb, midSkyColor.rgb, smoothstep(0.0, 0.3, altitude));
  color = drawClouds(mix(color, zenithColor.rgb, smoothstep(0.14, 0.8, altitude)), point);
  return isDaytime > 0.5 ? drawSun(color, point) : drawMoonAndStars(color, point);
}

float3 drawLand(float3 color, float2 point) {
  float3 land = landColor.rgb;
  float3 farShade = mix(land, midSkyColor.rgb, 0.45);
  float3 farLit = mix(farShade, cloudColor.rgb, 0.62);
  float3 mist = mix(land, horizonColor.rgb, 0.6);
  color = drawMountains(color, point, MountainRange(1.52, 0.2, farLit, farShade, mist));

  float3 nearLit = mix(land, farLit, 0.3);
  float3 nearMist = mix(land, mist, 0.5);
  color = drawMountains(color, point, MountainRange(4.25, 0.1, nearLit, land, nearMist));

  float bankY = SHORE_Y - 0.035 + 0.22 * point.x * point.x;
  return mix(color, land * FOREST_TINT, getForestCoverage(point - float2(2, bankY), 0.055));
}

float3 drawScene(float2 point) {
  float2 source = reflectInLake(point);
  float3 color = drawLand(drawSky(source), source);
  float3 water = mix(landColor.rgb, zenithColor.rgb, 0.6);
  return mix(color, water, getCoverage(point.y - SHORE_Y) * (0.55 - point.y));
}
`;

export const DAY_AND_NIGHT_SHADER = composeShader(STAR_FUNCTIONS, LANDSCAPE_FUNCTIONS, SCENE);
