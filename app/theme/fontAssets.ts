import { AtkinsonHyperlegible_400Regular } from '@expo-google-fonts/atkinson-hyperlegible/400Regular';
import { AtkinsonHyperlegible_700Bold } from '@expo-google-fonts/atkinson-hyperlegible/700Bold';
import { BebasNeue_400Regular } from '@expo-google-fonts/bebas-neue/400Regular';
import { Caveat_600SemiBold } from '@expo-google-fonts/caveat/600SemiBold';
import { DMMono_400Regular } from '@expo-google-fonts/dm-mono/400Regular';
import { DMMono_500Medium } from '@expo-google-fonts/dm-mono/500Medium';
import { DMSerifDisplay_400Regular } from '@expo-google-fonts/dm-serif-display/400Regular';
import { Fraunces_400Regular } from '@expo-google-fonts/fraunces/400Regular';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { InstrumentSerif_400Regular } from '@expo-google-fonts/instrument-serif/400Regular';
import { JetBrainsMono_500Medium } from '@expo-google-fonts/jetbrains-mono/500Medium';
import { Manrope_400Regular } from '@expo-google-fonts/manrope/400Regular';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { NunitoSans_400Regular } from '@expo-google-fonts/nunito-sans/400Regular';
import { NunitoSans_600SemiBold } from '@expo-google-fonts/nunito-sans/600SemiBold';
import { Outfit_300Light } from '@expo-google-fonts/outfit/300Light';
import { Outfit_500Medium } from '@expo-google-fonts/outfit/500Medium';
import { PatrickHand_400Regular } from '@expo-google-fonts/patrick-hand/400Regular';
import { PlayfairDisplay_500Medium } from '@expo-google-fonts/playfair-display/500Medium';
import { Quicksand_500Medium } from '@expo-google-fonts/quicksand/500Medium';
import { Quicksand_700Bold } from '@expo-google-fonts/quicksand/700Bold';
import { SpaceGrotesk_400Regular } from '@expo-google-fonts/space-grotesk/400Regular';
import { SpaceGrotesk_600SemiBold } from '@expo-google-fonts/space-grotesk/600SemiBold';
import { SpaceMono_700Bold } from '@expo-google-fonts/space-mono/700Bold';
import { YoungSerif_400Regular } from '@expo-google-fonts/young-serif/400Regular';

/** The bundled font files by family name. Importing one does not load it. */
export const FONT_ASSETS = {
  AtkinsonHyperlegible_400Regular,
  AtkinsonHyperlegible_700Bold,
  BebasNeue_400Regular,
  Caveat_600SemiBold,
  DMMono_400Regular,
  DMMono_500Medium,
  DMSerifDisplay_400Regular,
  Fraunces_400Regular,
  Fraunces_600SemiBold,
  InstrumentSerif_400Regular,
  JetBrainsMono_500Medium,
  Manrope_400Regular,
  Manrope_700Bold,
  NunitoSans_400Regular,
  NunitoSans_600SemiBold,
  Outfit_300Light,
  Outfit_500Medium,
  PatrickHand_400Regular,
  PlayfairDisplay_500Medium,
  Quicksand_500Medium,
  Quicksand_700Bold,
  SpaceGrotesk_400Regular,
  SpaceGrotesk_600SemiBold,
  SpaceMono_700Bold,
  YoungSerif_400Regular,
};

export type FontFamily = keyof typeof FONT_ASSETS;
