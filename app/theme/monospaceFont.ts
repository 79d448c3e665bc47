/** Android's built-in fixed-width family, for text that must be typed exactly. */
export const MONOSPACE_FONT_FAMILY = 'monospace';
