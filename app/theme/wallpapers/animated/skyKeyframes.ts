import {
  SUNRISE_MINUTE,
  SUNSET_MINUTE,
  TRANSITION_MINUTES,
} from '../../../domain/wallpapers/animated/dayCycle';

export type SkyPalette = Record<'zenith' | 'midSky' | 'horizon' | 'cloud' | 'land', string>;

const NIGHT: SkyPalette = {
  zenith: '#050818',
  midSky: '#0F1838',
  horizon: '#22335F',
  cloud: '#2C3A62',
  land: '#0B1228',
};
const DAWN: SkyPalette = {
  zenith: '#1B2858',
  midSky: '#55528C',
  horizon: '#C9787A',
  cloud: '#9A6488',
  land: '#2C2F5A',
};
const SUNRISE: SkyPalette = {
  zenith: '#9FB4E2',
  midSky: '#EBC0C8',
  horizon: '#FFD29E',
  cloud: '#FFE6D6',
  land: '#8486B0',
};
const DAY: SkyPalette = {
  zenith: '#84BDF0',
  midSky: '#ABD6F6',
  horizon: '#E2F1F7',
  cloud: '#FFFFFF',
  land: '#5E92AC',
};
const LOW_SUN: SkyPalette = {
  zenith: '#92BAEE',
  midSky: '#E6D6E2',
  horizon: '#FFE3B0',
  cloud: '#FFF4E4',
  land: '#7789B0',
};
const SUNSET: SkyPalette = {
  zenith: '#ADA8DA',
  midSky: '#F2A9A0',
  horizon: '#FFB866',
  cloud: '#FFD6AC',
  land: '#93759E',
};
const DUSK: SkyPalette = {
  zenith: '#222456',
  midSky: '#6E4480',
  horizon: '#DB6F4E',
  cloud: '#AE5A72',
  land: '#33264E',
};

/**
 * The sky of the day-and-night wallpaper, which blends between neighboring keyframes. At sunrise and
 * sunset it steps between a dark and a light palette in the minute that Home's text changes color,
 * because neither light nor dark text is legible on the tones between the two.
 */
export const SKY_KEYFRAMES: readonly { minuteOfDay: number; palette: SkyPalette }[] = [
  { minuteOfDay: SUNRISE_MINUTE - TRANSITION_MINUTES, palette: NIGHT },
  { minuteOfDay: SUNRISE_MINUTE - 1, palette: DAWN },
  { minuteOfDay: SUNRISE_MINUTE, palette: SUNRISE },
  { minuteOfDay: SUNRISE_MINUTE + TRANSITION_MINUTES / 2, palette: LOW_SUN },
  { minuteOfDay: SUNRISE_MINUTE + TRANSITION_MINUTES, palette: DAY },
  { minuteOfDay: SUNSET_MINUTE - TRANSITION_MINUTES, palette: DAY },
  { minuteOfDay: SUNSET_MINUTE - TRANSITION_MINUTES / 2, palette: LOW_SUN },
  { minuteOfDay: SUNSET_MINUTE - 1, palette: SUNSET },
  { minuteOfDay: SUNSET_MINUTE, palette: DUSK },
  { minuteOfDay: SUNSET_MINUTE + TRANSITION_MINUTES, palette: NIGHT },
];
