export const DIMMING_COLOR = '#000000';
