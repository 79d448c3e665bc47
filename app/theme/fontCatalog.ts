import type { FontId } from '../domain/appearance/appearanceSettings';
import type { FontFamily } from './fontAssets';

const OPEN_FONT_LICENSE = 'SIL Open Font License 1.1';

export interface Font {
  name: string;
  category: 'serif' | 'sans' | 'mono' | 'handwritten' | 'lowVision';
  license: string;
  /** On Android each weight is its own family, so no style sets `fontWeight`. */
  regular: FontFamily;
  strong: FontFamily;
  /** Multiplies a display size, so that every font fills about the same space. */
  sizeScale: number;
  /** In em. Android cuts accents and descenders in a line that is lower than this. */
  minLineHeight: number;
}

/** Sets running text beside every selectable font but the low-vision one. */
export const BODY_FONT: Font = {
  name: 'Nunito Sans',
  category: 'sans',
  license: OPEN_FONT_LICENSE,
  regular: 'NunitoSans_400Regular',
  strong: 'NunitoSans_600SemiBold',
  sizeScale: 1,
  minLineHeight: 1.33,
};

/** The selectable fonts, which set the clock, titles and large figures. */
export const FONT_CATALOG: Record<FontId, Font> = {
  fraunces: {
    name: 'Fraunces',
    category: 'serif',
    license: OPEN_FONT_LICENSE,
    regular: 'Fraunces_400Regular',
    strong: 'Fraunces_600SemiBold',
    sizeScale: 1,
    minLineHeight: 1.22,
  },
  playfairDisplay: {
    name: 'Playfair Display',
    category: 'serif',
    license: OPEN_FONT_LICENSE,
    regular: 'PlayfairDisplay_500Medium',
    strong: 'PlayfairDisplay_500Medium',
    sizeScale: 0.96,
    minLineHeight: 1.24,
  },
  dmSerifDisplay: {
    name: 'DM Serif Display',
    category: 'serif',
    license: OPEN_FONT_LICENSE,
    regular: 'DMSerifDisplay_400Regular',
    strong: 'DMSerifDisplay_400Regular',
    sizeScale: 1.05,
    minLineHeight: 1.2,
  },
  instrumentSerif: {
    name: 'Instrument Serif',
    category: 'serif',
    license: OPEN_FONT_LICENSE,
    regular: 'InstrumentSerif_400Regular',
    strong: 'InstrumentSerif_400Regular',
    sizeScale: 1.12,
    minLineHeight: 1.34,
  },
  youngSerif: {
    name: 'Young Serif',
    category: 'serif',
    license: OPEN_FONT_LICENSE,
    regular: 'YoungSerif_400Regular',
    strong: 'YoungSerif_400Regular',
    sizeScale: 0.92,
    minLineHeight: 1.46,
  },
  outfit: {
    name: 'Outfit',
    category: 'sans',
    license: OPEN_FONT_LICENSE,
    regular: 'Outfit_300Light',
    strong: 'Outfit_500Medium',
    sizeScale: 1,
    minLineHeight: 1.28,
  },
  manrope: {
    name: 'Manrope',
    category: 'sans',
    license: OPEN_FONT_LICENSE,
    regular: 'Manrope_400Regular',
    strong: 'Manrope_700Bold',
    sizeScale: 0.95,
    minLineHeight: 1.34,
  },
  spaceGrotesk: {
    name: 'Space Grotesk',
    category: 'sans',
    license: OPEN_FONT_LICENSE,
    regular: 'SpaceGrotesk_400Regular',
    strong: 'SpaceGrotesk_600SemiBold',
    sizeScale: 0.96,
    minLineHeight: 1.22,
  },
  quicksand: {
    name: 'Quicksand',
    category: 'sans',
    license: OPEN_FONT_LICENSE,
    regular: 'Quicksand_500Medium',
    strong: 'Quicksand_700Bold',
    sizeScale: 0.98,
    minLineHeight: 1.2,
  },
  bebasNeue: {
    name: 'Bebas Neue',
    category: 'sans',
    license: OPEN_FONT_LICENSE,
    regular: 'BebasNeue_400Regular',
    strong: 'BebasNeue_400Regular',
    sizeScale: 1.12,
    minLineHeight: 1.24,
  },
  atkinsonHyperlegible: {
    name: 'Atkinson Hyperlegible',
    category: 'lowVision',
    license: OPEN_FONT_LICENSE,
    regular: 'AtkinsonHyperlegible_400Regular',
    strong: 'AtkinsonHyperlegible_700Bold',
    sizeScale: 0.98,
    minLineHeight: 1.2,
  },
  dmMono: {
    name: 'DM Mono',
    category: 'mono',
    license: OPEN_FONT_LICENSE,
    regular: 'DMMono_400Regular',
    strong: 'DMMono_500Medium',
    sizeScale: 0.86,
    minLineHeight: 1.28,
  },
  jetBrainsMono: {
    name: 'JetBrains Mono',
    category: 'mono',
    license: OPEN_FONT_LICENSE,
    regular: 'JetBrainsMono_500Medium',
    strong: 'JetBrainsMono_500Medium',
    sizeScale: 0.86,
    minLineHeight: 1.3,
  },
  spaceMono: {
    name: 'Space Mono',
    category: 'mono',
    license: OPEN_FONT_LICENSE,
    regular: 'SpaceMono_700Bold',
    strong: 'SpaceMono_700Bold',
    sizeScale: 0.86,
    minLineHeight: 1.26,
  },
  caveat: {
    name: 'Caveat',
    category: 'handwritten',
    license: OPEN_FONT_LICENSE,
    regular: 'Caveat_600SemiBold',
    strong: 'Caveat_600SemiBold',
    sizeScale: 1.25,
    minLineHeight: 1.16,
  },
  patrickHand: {
    name: 'Patrick Hand',
    category: 'handwritten',
    license: OPEN_FONT_LICENSE,
    regular: 'PatrickHand_400Regular',
    strong: 'PatrickHand_400Regular',
    sizeScale: 1.14,
    minLineHeight: 1.38,
  },
};
