export const LAKE_COLORS = {
  day: {
    sky: ['#F8F4EE', '#F8E7D5', '#F4D2B2'],
    orb: '#FFF8EC',
    ridges: ['#DCC8C1', '#BDB4BD', '#929DAD'],
    water: ['#EADBD1', '#B7C5CE'],
  },
  night: {
    sky: ['#07090F', '#111829', '#2B3150'],
    orb: '#E9E4D4',
    ridges: ['#232944', '#181E35', '#0F1425'],
    water: ['#232A47', '#090C16'],
  },
} as const;
