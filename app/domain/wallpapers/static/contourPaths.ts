import { createRoundedPolygonPath, mapRange, type Point } from './svgPaths';

const SADDLE: Point = [290, 400];
/** The polar offset from the saddle to one summit. The other summit is opposite. */
const SUMMIT_DISTANCE = 335;
const SUMMIT_ANGLE = 1.72;
const CONTOUR_COUNT = 27;
const POINTS_PER_SUMMIT = 56;

/** A shear is one-to-one, so any sequence of them bends the contours without making them cross. */
const SHEARS = [
  { amplitude: 4, period: 15 },
  { amplitude: 13, period: 34 },
  { amplitude: 34, period: 88 },
];

function distortPoint(point: Point): Point {
  return SHEARS.reduce<Point>(([x, y], { amplitude, period }) => {
    const shearedX = x + amplitude * Math.sin(y / period);
    return [shearedX, y + amplitude * Math.sin(shearedX / period)];
  }, point);
}

/** Returns one summit's part of the Cassini oval z² = 1 + level · e^(iθ). */
function listOvalPoints(level: number, summitAngle: number): Point[] {
  return mapRange(POINTS_PER_SUMMIT, (index) => {
    // The sine concentrates the samples near the saddle, where the curve moves fastest.
    const theta = Math.PI * Math.sin(((index + 0.5) / POINTS_PER_SUMMIT - 0.5) * Math.PI);
    const real = 1 + level * Math.cos(theta);
    const imaginary = level * Math.sin(theta);
    const radius = SUMMIT_DISTANCE * Math.sqrt(Math.hypot(real, imaginary));
    const angle = summitAngle + Math.atan2(imaginary, real) / 2;
    return distortPoint([
      SADDLE[0] + radius * Math.cos(angle),
      SADDLE[1] + radius * Math.sin(angle),
    ]);
  });
}

/** Returns the contour lines of two hills joined by a saddle, highest first. */
export function createContourPaths(): string[] {
  return mapRange(CONTOUR_COUNT, (index) => {
    // The cubic term keeps the outer lines as far apart as the inner ones. The saddle is level 1.
    const level = 0.06 + index * 0.055 + (index / 22.5) ** 3;
    const lowerPoints = listOvalPoints(level, SUMMIT_ANGLE);
    const upperPoints = listOvalPoints(level, SUMMIT_ANGLE + Math.PI);
    return level < 1
      ? createRoundedPolygonPath(lowerPoints) + createRoundedPolygonPath(upperPoints)
      : createRoundedPolygonPath([...lowerPoints, ...upperPoints]);
  });
}
