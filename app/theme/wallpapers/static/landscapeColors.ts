// Home's text can cross any part of a scene, so each color keeps 3:1 against its variant's text.
// Gradients run from top to bottom, and lists of layers from far to near.

export const LAKE_COLORS = {
  light: {
    sky: ['#F8F4EE', '#F8E7D5', '#F4D0AF'],
    glow: '#FFF3DF',
    orb: ['#FFFCF4', '#FFF1DA'],
    ridges: [
      ['#DAC3BE', '#EBD2C3'],
      ['#B7AFBC', '#D2C4C4'],
      ['#8996A9', '#9AA3B2'],
    ],
    water: ['#F0DDCE', '#B2C2CD'],
  },
  dark: {
    sky: ['#06080F', '#10172B', '#2E3459'],
    glow: '#5A5F94',
    orb: ['#8284AA', '#6F6F9A'],
    ridges: [
      ['#1C2240', '#2A3054'],
      ['#131933', '#1F2646'],
      ['#0A0E1E', '#0F1428'],
    ],
    water: ['#2A3156', '#090C18'],
  },
} as const;

export const DUNES_COLORS = {
  light: {
    sky: ['#E3EEF0', '#F7EEDF', '#FBD9B0'],
    glow: '#FFF7E3',
    orb: '#FFFDF5',
    ripple: '#FCE0B6',
    litFaces: [
      ['#F6D5AE', '#F7DAB8'],
      ['#F6C48F', '#F8D6AC'],
      ['#F1AE70', '#F6CB99'],
      ['#EC9C5A', '#F1B87F'],
    ],
    shadedFaces: [
      ['#E3B9A2', '#F1CEB0'],
      ['#D3987F', '#EBBA98'],
      ['#C47E65', '#E0A37F'],
      ['#B96E52', '#C47957'],
    ],
  },
  dark: {
    sky: ['#0A0714', '#1E1330', '#5E3048'],
    glow: '#6B3F5C',
    orb: '#A67F78',
    ripple: '#8A5554',
    litFaces: [
      ['#5C3550', '#4A2A45'],
      ['#744256', '#432540'],
      ['#824A54', '#3E2139'],
      ['#7E4649', '#301A2C'],
    ],
    shadedFaces: [
      ['#33203E', '#402540'],
      ['#261833', '#38203A'],
      ['#1C1128', '#2C1930'],
      ['#140C1E', '#0E0815'],
    ],
  },
} as const;

export const PINES_COLORS = {
  light: {
    sky: ['#F3F5EF', '#E6EDE3', '#E9EEDF'],
    glow: '#FFFDEB',
    mist: '#E7EEE4',
    ridges: ['#D3E0D6', '#BFD2C7', '#A8C2B5', '#88AB9C', '#648E7D'],
    foreground: ['#5A8674', '#52806E'],
  },
  dark: {
    sky: ['#040B0C', '#0D2022', '#24474A'],
    glow: '#3F6B68',
    mist: '#2A4E4F',
    ridges: ['#1A3739', '#142E30', '#0E2426', '#091A1C', '#061314'],
    foreground: ['#040E0F', '#020809'],
  },
} as const;

export const COAST_COLORS = {
  light: {
    sky: ['#E6F1F9', '#CFE5F4', '#DCEBF0'],
    sea: ['#6FAAC9', '#BFE8DF'],
    ripple: '#F2FBFB',
    shallows: '#D3F0E6',
    foam: '#FFFFFF',
    sand: ['#E2D3B9', '#F5EAD4'],
    distantLand: '#BCD0DD',
    headland: ['#7E9FA3', '#64849A'],
    cliff: '#A9BCC2',
    tower: '#FFFAF0',
    trim: '#CF6555',
    lamp: '#FFE9B0',
  },
  dark: {
    sky: ['#030812', '#08192E', '#1C456A'],
    sea: ['#0A2038', '#0E3A4E'],
    ripple: '#3F7599',
    shallows: '#174A5C',
    foam: '#487F92',
    sand: ['#101E2B', '#0A111A'],
    distantLand: '#112D49',
    headland: ['#07131F', '#040C16'],
    cliff: '#12283C',
    tower: '#647C96',
    trim: '#33283A',
    lamp: '#A08648',
  },
} as const;

export const STAR_COLOR = '#E6EBFF';
