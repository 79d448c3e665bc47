import { DARK_PALETTE, LIGHT_PALETTE, type Palette, type ThemeColors } from './palettes';

function extendPalette(base: Palette, colors: Partial<ThemeColors>): Palette {
  return { ...base, colors: { ...base.colors, ...colors } };
}

export const OLED_PALETTE = extendPalette(DARK_PALETTE, {
  background: '#000000',
  card: '#0A0A0A',
  surface: '#141414',
  border: '#27272A',
  onPrimary: '#000000',
});

export const SAND_PALETTE = extendPalette(LIGHT_PALETTE, {
  background: '#F5ECDC',
  card: '#FDF8EE',
  surface: '#EDE1CB',
  border: '#E2D4BA',
  outline: '#8A7759',
  text: '#33261A',
  secondaryText: '#66543D',
  primary: '#4A3520',
  onPrimary: '#FDF8EE',
  accent: '#9F3F14',
});

export const SAGE_PALETTE = extendPalette(LIGHT_PALETTE, {
  background: '#E9F0E4',
  card: '#F8FBF5',
  surface: '#DDE7D6',
  border: '#CDDAC4',
  outline: '#6C8067',
  text: '#18291D',
  secondaryText: '#485C4B',
  primary: '#24432E',
  onPrimary: '#F8FBF5',
  accent: '#2C6A3F',
});

export const MIST_PALETTE = extendPalette(LIGHT_PALETTE, {
  background: '#E8F0F8',
  card: '#F8FBFE',
  surface: '#DAE6F2',
  border: '#C9D8E8',
  outline: '#687E97',
  text: '#12233A',
  secondaryText: '#465A73',
  primary: '#1B3557',
  onPrimary: '#F8FBFE',
  accent: '#1D5CA8',
});

export const BLUSH_PALETTE = extendPalette(LIGHT_PALETTE, {
  background: '#FBECEC',
  card: '#FFF9F8',
  surface: '#F5DFE0',
  border: '#ECCED1',
  outline: '#9A7279',
  text: '#381A23',
  secondaryText: '#724C56',
  primary: '#58233A',
  onPrimary: '#FFF9F8',
  accent: '#AB2553',
});

export const EMBER_PALETTE = extendPalette(DARK_PALETTE, {
  background: '#1A120D',
  card: '#271C15',
  surface: '#36281F',
  border: '#403026',
  outline: '#8C7665',
  text: '#FAF1E6',
  secondaryText: '#C2AD99',
  primary: '#F0DFC8',
  onPrimary: '#1A120D',
  accent: '#FF9A62',
});

export const PINE_PALETTE = extendPalette(DARK_PALETTE, {
  background: '#0B1712',
  card: '#13241C',
  surface: '#1D3328',
  border: '#253D31',
  outline: '#62836F',
  text: '#EDF7EF',
  secondaryText: '#9DB9A7',
  primary: '#D3EAD8',
  onPrimary: '#0B1712',
  accent: '#8FDCA4',
});

export const FJORD_PALETTE = extendPalette(DARK_PALETTE, {
  background: '#0B1424',
  card: '#132036',
  surface: '#1D2E4A',
  border: '#253857',
  outline: '#657DA3',
  text: '#EEF4FD',
  secondaryText: '#9FB2CF',
  primary: '#D5E3F8',
  onPrimary: '#0B1424',
  accent: '#7CC4FA',
});

export const PLUM_PALETTE = extendPalette(DARK_PALETTE, {
  background: '#170E20',
  card: '#231731',
  surface: '#322243',
  border: '#3C2A50',
  outline: '#88719F',
  text: '#F8F0FD',
  secondaryText: '#BBA7CE',
  primary: '#E9D9F7',
  onPrimary: '#170E20',
  accent: '#F0A0D8',
});
