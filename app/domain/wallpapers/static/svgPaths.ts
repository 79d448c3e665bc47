/** Scenes are drawn in this box. A screen with a wider aspect ratio crops its top. */
export const SCENE_WIDTH = 400;
export const SCENE_HEIGHT = 900;

export type Point = readonly [x: number, y: number];

export function mapRange<Item>(count: number, createItem: (index: number) => Item): Item[] {
  return Array.from({ length: count }, (_, index) => createItem(index));
}

function formatPoint([x, y]: Point): string {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

export function createPolygonPath(points: readonly Point[]): string {
  return `M${points.map(formatPoint).join('L')}Z`;
}

/** Returns a closed curve through the midpoints of the polygon's edges. */
export function createRoundedPolygonPath(points: readonly Point[]): string {
  const segments = [...points, ...points.slice(0, 1)].map((point, index) => {
    const [nextX, nextY] = points[(index + 1) % points.length] ?? point;
    const midpoint = formatPoint([(point[0] + nextX) / 2, (point[1] + nextY) / 2]);
    return index === 0 ? `M${midpoint}` : `Q${formatPoint(point)} ${midpoint}`;
  });
  return `${segments.join('')}Z`;
}

/** Returns a horizontal sliver with pointed ends. */
export function createLensPath([x, y]: Point, width: number, height: number): string {
  const left = formatPoint([x - width / 2, y]);
  const right = formatPoint([x + width / 2, y]);
  return `M${left}Q${formatPoint([x, y - height])} ${right}Q${formatPoint([x, y + height])} ${left}Z`;
}

/** Returns near-zero-length lines, which a round line cap draws as dots. */
export function createDotsPath(points: readonly Point[]): string {
  return points.map((point) => `M${formatPoint(point)}h0.1`).join('');
}
