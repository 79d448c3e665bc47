/** Each function takes a point on a planet's disk, whose radius is 1, and returns its unlit color. */
export const PLANET_FUNCTIONS = `
// Returns the longitude and latitude under disk, which move as the planet spins.
float2 getSurfacePoint(float2 disk) {
  float bulge = 1.0 + sqrt(saturate(1.0 - dot(disk, disk)));
  return 3.0 * disk / bulge - float2(getScroll(0.18), 0);
}

float3 getMercuryColor(float terrain) {
  return mix(float3(0.42, 0.39, 0.37), float3(0.84, 0.8, 0.75), terrain);
}

float3 getVenusColor(float2 disk, float terrain) {
  float clouds = 0.5 + 0.5 * sin(4.0 * disk.y + 6.0 * terrain);
  return mix(float3(0.9, 0.68, 0.38), float3(1.0, 0.9, 0.68), clouds);
}

float3 addPolarCaps(float3 color, float2 disk, float terrain) {
  return mix(color, float3(1), smoothstep(0.9, 0.98, abs(disk.y) + 0.2 * terrain));
}

float3 getEarthColor(float2 disk, float terrain) {
  const float3 OCEAN = float3(0.1, 0.38, 0.86);
  const float3 LOWLAND = float3(0.22, 0.62, 0.28);
  const float3 DESERT = float3(0.76, 0.68, 0.4);
  float3 land = mix(LOWLAND, DESERT, smoothstep(0.6, 0.78, terrain));
  float3 ground = mix(OCEAN, land, smoothstep(0.5, 0.55, terrain));
  float clouds = smoothstep(0.6, 0.95, getNoise(getSurfacePoint(disk) * float2(1, 3) + 20.0));
  return addPolarCaps(mix(ground, float3(1), 0.8 * clouds), disk, terrain);
}

float3 getMarsColor(float2 disk, float terrain) {
  const float3 ROCK = float3(0.55, 0.22, 0.14);
  const float3 DUST = float3(0.95, 0.47, 0.26);
  float3 ground = mix(ROCK, DUST, smoothstep(0.3, 0.6, terrain));
  return addPolarCaps(ground, disk, terrain);
}

float3 getJupiterColor(float2 disk, float terrain) {
  const float3 RED_SPOT = float3(0.8, 0.33, 0.2);
  float latitude = disk.y + 0.14 * terrain;
  float belts = smoothstep(-0.5, 1.1, sin(12.0 * latitude - 2.6) + 0.45 * sin(29.0 * latitude));
  float3 color = mix(float3(0.96, 0.88, 0.75), float3(0.72, 0.48, 0.32), belts);
  float spotOffset = length((disk - float2(-0.25, -0.38)) * float2(1, 1.7));
  return mix(color, RED_SPOT, fadeOut(0.18, 0.27, spotOffset));
}

float3 getSaturnColor(float2 disk) {
  return mix(float3(0.84, 0.7, 0.46), float3(0.97, 0.88, 0.67), 0.6 + 0.4 * sin(11.0 * disk.y));
}

float3 getUranusColor(float2 disk) {
  return mix(float3(0.48, 0.8, 0.86), float3(0.74, 0.95, 0.95), 0.5 + 0.5 * sin(2.5 * disk.x));
}

float3 getNeptuneColor(float2 disk, float terrain) {
  float bands = 0.5 + 0.5 * sin(7.0 * disk.y + 3.0 * terrain);
  return mix(float3(0.18, 0.34, 0.9), float3(0.3, 0.52, 1.0), bands);
}

// index counts outward from the sun, from 0.
float3 getPlanetColor(int index, float2 disk) {
  float terrain = getFractalNoise(getSurfacePoint(disk) + 7.0 * float(index));
  if (index == 0) return getMercuryColor(terrain);
  if (index == 1) return getVenusColor(disk, terrain);
  if (index == 2) return getEarthColor(disk, terrain);
  if (index == 3) return getMarsColor(disk, terrain);
  if (index == 4) return getJupiterColor(disk, terrain);
  if (index == 5) return getSaturnColor(disk);
  if (index == 6) return getUranusColor(disk);
  return getNeptuneColor(disk, terrain);
}
`;
