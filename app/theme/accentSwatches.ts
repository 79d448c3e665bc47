/** Each value is legible, unadjusted, in every light or every dark theme. */
export const ACCENT_SWATCHES = [
  { name: 'Red', light: '#B92B27', dark: '#FF8A80' },
  { name: 'Gold', light: '#7D5F00', dark: '#F5D05E' },
  { name: 'Olive', light: '#4A6B0E', dark: '#B7DB63' },
  { name: 'Green', light: '#0A7043', dark: '#7CEBC0' },
  { name: 'Teal', light: '#086B78', dark: '#56D4E4' },
  { name: 'Blue', light: '#1D58CF', dark: '#7DB4FF' },
  { name: 'Indigo', light: '#4338CA', dark: '#A3A6FC' },
  { name: 'Violet', light: '#7E30C9', dark: '#CB9DFA' },
  { name: 'Pink', light: '#B51F66', dark: '#FA91C2' },
  { name: 'Slate', light: '#52607A', dark: '#A3B1C8' },
  { name: 'Neutral', light: '#18181B', dark: '#FAFAFA' },
] as const;
