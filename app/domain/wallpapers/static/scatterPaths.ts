import { getNoise } from './noise';
import { createDotsPath, createLensPath, mapRange, SCENE_WIDTH } from './svgPaths';

const STAR_FIELD_HEIGHT = 680;

export function createStarsPath(count: number, seed: number): string {
  return createDotsPath(
    mapRange(count, (index) => [
      getNoise(index, seed) * SCENE_WIDTH,
      ((index + getNoise(index, -seed)) / count) * STAR_FIELD_HEIGHT,
    ]),
  );
}

/** A trapezoid on the water. */
interface RippleArea {
  centerX: number;
  topY: number;
  bottomY: number;
  topWidth: number;
  bottomWidth: number;
}

/** Returns ripples in perspective: larger and farther apart toward the bottom of `area`. */
export function createRipplesPath(count: number, area: RippleArea): string {
  const { centerX, topY, bottomY, topWidth, bottomWidth } = area;
  return mapRange(count, (index) => {
    const proximity = ((index + 1) / count) ** 1.7;
    const x =
      centerX + (getNoise(index, count) - 0.5) * (topWidth + (bottomWidth - topWidth) * proximity);
    const y = topY + (bottomY - topY) * proximity;
    const width = (16 + 46 * proximity) * (0.5 + getNoise(index, -count));
    return createLensPath([x, y], width, 0.7 + 1.6 * proximity);
  }).join('');
}
