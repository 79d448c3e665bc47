import { composeShader } from '../shaderLibrary/composeShader';
import { PLANET_FUNCTIONS } from '../shaderLibrary/planetFunctions';
import { STAR_FUNCTIONS } from '../shaderLibrary/starFunctions';

const SCENE = `
const float3 SPACE = float3(0.012, 0.016, 0.045);
const float3 BLUE_NEBULA = float3(0.05, 0.11, 0.26);
const float3 VIOLET_NEBULA = float3(0.18, 0.08, 0.26);
const float3 ORBIT_LINE = float3(0.55, 0.65, 0.9);
const float3 SUN_CENTER = float3(1.0, 0.96, 0.74);
const float3 SUN_LIMB = float3(1.0, 0.68, 0.22);
const float3 CORONA = float3(1.0, 0.52, 0.16);
const float3 RINGS = float3(0.88, 0.78, 0.6);
const float2 SUN_POSITION = float2(-0.01, 0.52);
const float SUN_RADIUS = 0.048;
const float SYSTEM_RADIUS = 0.58;
const float ORBIT_ROTATION = 0.55;
const float2 ORBIT_SCALE = float2(1, 0.68);
const int SATURN_INDEX = 5;
// In radii of the planet. Nothing of a planet is drawn beyond it.
const float RING_OUTER_RADIUS = 2.3;

struct Planet {
  int index;
  float radius;
  float orbitRadius;
  float periodSeconds;
  float startAngle;
};

float3 drawRings(float3 color, float2 disk, float2 toSun, float globeCoverage) {
  float radius = length(disk * float2(1, 2.7));
  float opacity = smoothstep(1.25, 1.45, radius) * fadeOut(2.15, RING_OUTER_RADIUS, radius);
  opacity *= 0.88 - 0.7 * getGaussian(radius - 1.88, 0.06);
  float hiddenByGlobe = globeCoverage * step(0.0, disk.y);
  float sunward = dot(disk, toSun);
  float shadow = fadeOut(0.75, 1.0, length(disk - sunward * toSun)) * fadeOut(-0.6, 0.0, sunward);
  float3 rings = RINGS * (0.92 + 0.08 * sin(17.0 * radius)) * (1.0 - 0.55 * shadow);
  return mix(color, rings, opacity * (1.0 - hiddenByGlobe));
}

// point is relative to the sun, with x along the major axis of the orbits.
float3 drawPlanet(float3 color, float2 point, Planet planet) {
  float reach = RING_OUTER_RADIUS * planet.radius;
  if (abs(length(point / ORBIT_SCALE) - planet.orbitRadius) > reach / ORBIT_SCALE.y) {
    return color;
  }
  float angle = planet.startAngle + getPhase(planet.periodSeconds);
  float2 center = planet.orbitRadius * ORBIT_SCALE * float2(cos(angle), sin(angle));
  if (distance(point, center) > reach) {
    return color;
  }
  float2 disk = (point - center) / planet.radius;
  float2 toSun = -normalize(center);
  float3 normal = float3(disk, sqrt(saturate(1.0 - dot(disk, disk))));
  // The light leans toward the viewer, so that no planet shows only its night side.
  float light = smoothstep(-0.15, 0.9, dot(normal, normalize(float3(toSun, 0.8))));
  float3 globe = mix(SPACE, getPlanetColor(planet.index, disk), 0.13 + 0.87 * light);
  float coverage = getCoverage((length(disk) - 1.0) * planet.radius);
  color = mix(color, globe, coverage);
  return planet.index == SATURN_INDEX ? drawRings(color, disk, toSun, coverage) : color;
}

float3 drawSun(float3 color, float2 point) {
  float offset = length(point) - SUN_RADIUS;
  color += CORONA * 0.2 * exp(-8.0 * offset);
  if (offset > 0.14) {
    return color;
  }
  float flares = getNoise(3.0 * point / max(length(point), SUN_RADIUS) + getScroll(0.2));
  color += CORONA * 0.7 * exp(-max(offset, 0.0) * (75.0 - 32.0 * flares));
  float granules = getNoise(130.0 * point + getScroll(0.3));
  float limb = smoothstep(0.3, 1.25, length(point) / SUN_RADIUS + 0.16 * granules);
  float3 surface = mix(SUN_CENTER, SUN_LIMB, limb);
  return mix(color, surface, getCoverage(offset));
}

float3 drawSpace(float2 point) {
  float clouds = getFractalNoise(3.0 * point + 11.0);
  float band = getGaussian(point.y - 0.62 * sceneHeight - 0.9 * point.x, 0.6);
  float3 nebula = mix(BLUE_NEBULA, VIOLET_NEBULA, smoothstep(-0.4, 0.5, point.x));
  return SPACE + nebula * band * (0.15 + 1.4 * clouds * clouds) + 0.85 * getStarLight(point);
}

float3 drawOrbit(float3 color, float2 point, Planet planet) {
  float offset = abs(length(point / ORBIT_SCALE) - planet.orbitRadius);
  return mix(color, ORBIT_LINE, 0.2 * fadeOut(0.0, 0.001 + pixelSize, offset));
}

float3 drawScene(float2 point) {
  float2 fromSun = rotatePoint(point - SUN_POSITION, -ORBIT_ROTATION);
  float3 color = drawSun(drawSpace(point), fromSun);
  if (length(fromSun / ORBIT_SCALE) > SYSTEM_RADIUS) {
    return color;
  }
  // SkSL runtime effects have no array initializers.
  Planet planets[8];
  planets[0] = Planet(0, 0.014, 0.112, 24.0, 2.7); // Mercury
  planets[1] = Planet(1, 0.022, 0.162, 40.0, 6.0); // Venus
  planets[2] = Planet(2, 0.026, 0.222, 60.0, 4.0); // Earth
  planets[3] = Planet(3, 0.019, 0.278, 90.0, 2.45); // Mars
  planets[4] = Planet(4, 0.05, 0.35, 180.0, 4.95); // Jupiter
  planets[5] = Planet(5, 0.04, 0.425, 300.0, 3.15); // Saturn
  planets[6] = Planet(6, 0.029, 0.48, 450.0, 5.45); // Uranus
  planets[7] = Planet(7, 0.028, 0.52, 720.0, 2.4); // Neptune
  for (int index = 0; index < 8; index++) {
    color = drawOrbit(color, fromSun, planets[index]);
  }
  for (int index = 0; index < 8; index++) {
    color = drawPlanet(color, fromSun, planets[index]);
  }
  return color;
}
`;

export const SOLAR_SYSTEM_SHADER = composeShader(STAR_FUNCTIONS, PLANET_FUNCTIONS, SCENE);
