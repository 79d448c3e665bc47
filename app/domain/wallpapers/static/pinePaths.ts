import { getNoise } from './noise';
import { createPolygonPath, mapRange, type Point, SCENE_HEIGHT, SCENE_WIDTH } from './svgPaths';

const HILL_SEGMENT_COUNT = 20;

export interface ForestRidge {
  leftY: number;
  rightY: number;
  treeHeight: number;
  seed: number;
}

export function createPinePath([baseX, baseY]: Point, height: number, seed: number): string {
  const tierCount = Math.round(Math.sqrt(height) * 1.05);
  const tierHeight = height / tierCount;
  const tipY = baseY - height;

  function listBranchPoints(direction: 1 | -1): Point[] {
    return mapRange(tierCount, (index): Point[] => {
      const noise = getNoise(index, seed * direction);
      const depth = (index + 1) * tierHeight;
      const length = direction * (depth * 0.19 + height * 0.015) * (0.75 + noise * 0.5);
      const y = tipY + depth + (noise - 0.5) * tierHeight * 0.5;
      return [
        [baseX + length * 0.6, y - tierHeight * 0.4],
        [baseX + length, y - tierHeight * 0.1],
        [baseX + length * 0.72, y + tierHeight * 0.1],
        [baseX + length * 0.3, y - tierHeight * 0.08],
      ];
    }).flat();
  }

  return createPolygonPath([
    ...listBranchPoints(-1).reverse(),
    [baseX, tipY],
    ...listBranchPoints(1),
  ]);
}

/** Returns a hill and its trees. Every subpath winds clockwise, so that overlaps stay filled. */
export function createForestPath({ leftY, rightY, treeHeight, seed }: ForestRidge): string {
  const treeCount = Math.ceil(SCENE_WIDTH / (treeHeight * 0.27));

  function getGroundPoint(fraction: number): Point {
    const y = leftY + (rightY - leftY) * fraction + 14 * Math.sin(fraction * 7 + seed);
    return [fraction * SCENE_WIDTH, y];
  }

  const hillPath = createPolygonPath([
    ...mapRange(HILL_SEGMENT_COUNT + 1, (index) => getGroundPoint(index / HILL_SEGMENT_COUNT)),
    [SCENE_WIDTH, SCENE_HEIGHT],
    [0, SCENE_HEIGHT],
  ]);
  const treePaths = mapRange(treeCount, (index) => {
    const [x, y] = getGroundPoint((index + getNoise(index, seed)) / treeCount);
    const height = treeHeight * (0.65 + getNoise(index, -seed) * 0.7);
    return createPinePath([x, y + height * 0.18], height, seed + index);
  });
  return hillPath + treePaths.join('');
}
