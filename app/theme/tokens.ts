export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADII = { small: 4, bar: 6, cell: 10, card: 14, sheet: 24, full: 999 } as const;

export const SIZES = {
  gutter: 16,
  cardPaddingVertical: 14,
  iconSmall: 16,
  icon: 22,
  touchTarget: 48,
  button: 52,
  row: 56,
  header: 64,
  toolbar: 66,
  /** Wider windows center the content. */
  maxContentWidth: 600,
} as const;

export const DURATIONS_MS = { press: 90, entrance: 220, progress: 300 } as const;

export const DISABLED_OPACITY = 0.4;

/** An icon-sized control shrinks more than a row when pressed, or the change is not visible. */
export const SMALL_CONTROL_PRESSED_SCALE = 0.88;
