/** Hashes two integers to a value from 0 to 1, so that a scene looks the same on every render. */
export function getNoise(index: number, seed: number): number {
  return Math.abs(Math.sin(index * 91.345 + seed * 47.853) * 24_634.63) % 1;
}
