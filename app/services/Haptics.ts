export interface Haptics {
  /** For a log or a swipe. */
  playLight(): void;
  /** For reaching a target. */
  playSuccess(): void;
}
