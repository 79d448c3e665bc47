export const GINKGO_COLORS = {
  light: {
    sky: ['#FAF7EC', '#F7F1DE', '#F2E8CB'],
    vein: '#FFF9E3',
    gold: ['#EDC24F', '#D6A23A'],
    pale: ['#F1DFA6', '#E2CB88'],
    green: ['#BFC48A', '#98A56E'],
  },
  dark: {
    sky: ['#0B0B08', '#11120C', '#191A10'],
    vein: '#14140C',
    gold: ['#997626', '#674C17'],
    pale: ['#3B3519', '#2C2914'],
    green: ['#48532E', '#303A21'],
  },
} as const;

export const CONTOURS_COLORS = {
  light: {
    sky: ['#F6F6F3', '#F4F4F0', '#F1F1EB'],
    tint: ['#EEF1EF', '#7FB8B2'],
    line: ['#DADFDC', '#5E8F8C'],
  },
  dark: {
    sky: ['#08090B', '#090B0D', '#0A0D0F'],
    tint: ['#0C1114', '#155A5C'],
    line: ['#1A2327', '#3F8F8C'],
  },
} as const;

export const SILK_COLORS = {
  light: {
    sky: ['#F5F1FC', '#F8E9F3', '#FDE3DC'],
    glows: ['#D5DAFF', '#FFDDBF'],
    folds: [
      ['#DCCBF7', '#FDE6E4'],
      ['#F7B3CB', '#FFE2C9'],
      ['#B4A2EE', '#F9CADB'],
      ['#93A9F0', '#DCC4F5'],
    ],
    thread: '#FFFFFF',
  },
  dark: {
    sky: ['#07061A', '#110B2B', '#1C0E33'],
    glows: ['#1F1C5E', '#4A1747'],
    folds: [
      ['#35227A', '#120A2A'],
      ['#8E2C6C', '#1D0C33'],
      ['#5533AE', '#170C36'],
      ['#2748B0', '#0C0B2C'],
    ],
    thread: '#9873C9',
  },
} as const;
