import { createRoundedPolygonPath, mapRange, type Point } from './svgPaths';

const HALF_FAN_ANGLE = 1.08;
const EDGE_SEGMENT_COUNT = 48;
const VEIN_COUNT = 22;

/** `position` runs from -1 at the blade's left corner to 1 at its right. */
function getEdgePoint(position: number, seed: number): Point {
  const notchDepth = (24 + 12 * Math.sin(seed * 2.4)) * Math.exp(-Math.abs(position) * 20);
  const waviness = 1.6 * Math.sin(position * 19 + seed) + 2.4 * Math.sin(position * 7 + seed * 2);
  const radius = 100 - 17 * position ** 2 - notchDepth + waviness;
  const angle = position * HALF_FAN_ANGLE;
  return [radius * Math.sin(angle), -radius * Math.cos(angle)];
}

/** Returns a leaf about 100 high that points up from the origin. `seed` varies its edge. */
export function createGinkgoLeafPaths(seed: number): { blade: string; veins: string } {
  const edgePoints = mapRange(EDGE_SEGMENT_COUNT + 1, (index) =>
    getEdgePoint((2 * index) / EDGE_SEGMENT_COUNT - 1, seed),
  );
  const rightSidePoints: Point[] = [
    [62, -32],
    [22, -25],
    [3, -4],
    [1, 14],
  ];
  const leftSidePoints = rightSidePoints.map(([x, y]): Point => [-x, y]).reverse();
  const veinPaths = mapRange(VEIN_COUNT, (index) => {
    const [x, y] = getEdgePoint((2 * index + 1) / VEIN_COUNT - 1, seed);
    return `M0 2Q${x * 0.12} ${y * 0.2 - 19} ${x * 0.95} ${y * 0.96}`;
  });
  return {
    blade: createRoundedPolygonPath([...leftSidePoints, ...edgePoints, ...rightSidePoints]),
    veins: veinPaths.join(''),
  };
}
