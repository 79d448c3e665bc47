import { Fraunces_400Regular } from '@expo-google-fonts/fraunces/400Regular';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { NunitoSans_400Regular } from '@expo-google-fonts/nunito-sans/400Regular';
import { NunitoSans_600SemiBold } from '@expo-google-fonts/nunito-sans/600SemiBold';

/** On Android each weight is its own family, so no style sets `fontWeight`. */
export interface FontFamilies {
  display: string;
  displayStrong: string;
  body: string;
  bodyStrong: string;
}

export const DEFAULT_FONT_FAMILIES: FontFamilies = {
  display: 'Fraunces_400Regular',
  displayStrong: 'Fraunces_600SemiBold',
  body: 'NunitoSans_400Regular',
  bodyStrong: 'NunitoSans_600SemiBold',
};

export const DEFAULT_FONT_ASSETS = {
  Fraunces_400Regular,
  Fraunces_600SemiBold,
  NunitoSans_400Regular,
  NunitoSans_600SemiBold,
};
