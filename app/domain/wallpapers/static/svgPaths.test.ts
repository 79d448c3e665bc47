import { createLensPath, createPolygonPath, createRoundedPolygonPath } from './svgPaths';

describe('createPolygonPath', () => {
  it('rounds coordinates to one decimal', () => {
    expect(
      createPolygonPath([
        [0, 0],
        [10.04, 0],
        [5, 8.66],
      ]),
    ).toBe('M0 0L10 0L5 8.7Z');
  });
});

describe('createRoundedPolygonPath', () => {
  it('uses every vertex as a control point and ends where it started', () => {
    expect(
      createRoundedPolygonPath([
        [0, 0],
        [10, 0],
        [0, 10],
      ]),
    ).toBe('M5 0Q10 0 5 5Q0 10 0 5Q0 0 5 0Z');
  });
});

describe('createLensPath', () => {
  it('centers the shape on the point', () => {
    expect(createLensPath([50, 20], 40, 2)).toBe('M30 20Q50 18 70 20Q50 22 30 20Z');
  });
});
