/** One hue and saturation at two lightnesses, legible in every `light` and every `dark` palette. */
export interface AccentSwatch {
  name: string;
  light: string;
  dark: string;
}

export const ACCENT_SWATCHES: readonly AccentSwatch[] = [
  { name: 'Red', light: '#CB0B18', dark: '#F87C84' },
  { name: 'Gold', light: '#855D00', dark: '#FFCB52' },
  { name: 'Green', light: '#207413', dark: '#82E873' },
  { name: 'Mint', light: '#0D734D', dark: '#75F0C3' },
  { name: 'Teal', light: '#046E89', dark: '#57D9FA' },
  { name: 'Blue', light: '#0059E8', dark: '#75AAFF' },
  { name: 'Indigo', light: '#4E3FF3', dark: '#A49DF9' },
  { name: 'Violet', light: '#950DF0', dark: '#D49BFA' },
  { name: 'Pink', light: '#C40866', dark: '#FA85BF' },
  { name: 'Slate', light: '#526586', dark: '#A6B3C9' },
  { name: 'Neutral', light: '#181818', dark: '#FAFAFA' },
];

/** If `color` belongs to a swatch, returns that swatch's shade for `isDark`; otherwise `color`. */
export function resolveSwatchShade(color: string, isDark: boolean): string {
  const swatch = ACCENT_SWATCHES.find(({ light, dark }) => color === light || color === dark);
  return swatch?.[isDark ? 'dark' : 'light'] ?? color;
}
