/** Every row of a Home widget has this height, at any font scale. */
export const WIDGET_ROW_HEIGHT = 52;

/** Keeps a text within `WIDGET_ROW_HEIGHT`. */
export const WIDGET_TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.3 } as const;
