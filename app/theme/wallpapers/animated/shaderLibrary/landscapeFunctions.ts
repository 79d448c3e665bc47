export const LANDSCAPE_FUNCTIONS = `
const float SHORE_Y = 0.27;

float getTriangleWave(float x) {
  return abs(2.0 * fract(x) - 1.0);
}

// Returns the height, from 0 to 1, of a mountain range at x.
float getRidgeHeight(float x) {
  return 0.52 * getTriangleWave(1.3 * x) + 0.3 * getTriangleWave(3.1 * x + 0.3)
    + 0.12 * getTriangleWave(7.7 * x + 0.6) + 0.06 * getNoise(float2(46.0 * x, 0));
}

struct MountainRange {
  float offsetX;
  float height;
  float3 litColor;
  float3 shadeColor;
  float3 mistColor;
};

float3 drawMountains(float3 background, float2 point, MountainRange range) {
  float altitude = (point.y - SHORE_Y) / range.height;
  if (altitude > 1.0) {
    return background;
  }
  float x = point.x + range.offsetX;
  float depth = (getRidgeHeight(x) - altitude) * range.height;
  // A face takes its light from the slope above it, read further aside the lower it lies.
  float crags = getFractalNoise(float2(17.0 * x, 24.0 * point.y)) - 0.5;
  float faceX = x + depth * (1.5 * crags - 0.25);
  float slope = getRidgeHeight(faceX + 0.012) - getRidgeHeight(faceX - 0.012);
  float3 color = mix(range.shadeColor, range.litColor, smoothstep(-0.02, 0.04, slope));
  color = mix(range.mistColor, color, smoothstep(0.0, 0.7, altitude + 0.25 * crags));
  return mix(background, color, getCoverage(-depth));
}

// Returns the coverage of one row of pines that stand on y = 0.
float getPineRowCoverage(float2 point, float maxHeight) {
  float spacing = 0.56 * maxHeight;
  float column = floor(point.x / spacing);
  float3 random = hashCell(float2(column, 9));
  float height = maxHeight * (0.5 + 0.5 * random.x);
  float offsetX = point.x - (column + 0.42 + 0.16 * random.y) * spacing;
  float belowTip = height - point.y;
  float tier = fract(9.0 * (belowTip - 0.5 * abs(offsetX)) / height + random.z * sign(offsetX));
  float halfWidth = belowTip * (0.14 + 0.09 * tier);
  return getCoverage(max(abs(offsetX) - halfWidth, -belowTip));
}

// Returns the coverage of two interleaved rows of pines and of the ground below y = 0.
float getForestCoverage(float2 point, float maxHeight) {
  if (point.y > maxHeight) {
    return 0.0;
  }
  float tallRow = getPineRowCoverage(point, maxHeight);
  float shortRow = getPineRowCoverage(point + float2(3.3, 0), 0.7 * maxHeight);
  return max(max(tallRow, shortRow), getCoverage(point.y));
}

// Returns the point that the lake mirrors at point, or point itself above the shore.
float2 reflectInLake(float2 point) {
  float depth = SHORE_Y - point.y;
  if (depth <= 0.0) {
    return point;
  }
  float2 surface = float2(1.6 * point.x, 9.0) / (depth + 0.14);
  float ripple = getNoise(surface + float2(0, getScroll(0.6))) - 0.5;
  return float2(point.x, SHORE_Y + 1.5 * depth) + ripple * (depth + 0.03) * float2(0.1, 0.16);
}
`;
