export interface CopyrightNotice {
  name: string;
  copyright: string;
}

/** Each line is quoted from the `LICENSE_FONT` file of the font's package. */
export const FONT_NOTICES: CopyrightNotice[] = [
  { name: 'Atkinson Hyperlegible', copyright: 'Copyright 2020 Braille Institute of America, Inc.' },
  { name: 'Bebas Neue', copyright: 'Copyright © 2010 by Dharma Type.' },
  {
    name: 'Caveat',
    copyright: 'Copyright 2014 The Caveat Project Authors (https://github.com/googlefonts/caveat)',
  },
  {
    name: 'DM Mono',
    copyright:
      'Copyright 2020 The DM Mono Project Authors (https://www.github.com/googlefonts/dm-mono)',
  },
  {
    name: 'DM Serif Display',
    copyright:
      "Copyright 2014-2018 Adobe (http://www.adobe.com/), with Reserved Font Name 'Source'. All Rights Reserved. Source is a trademark of Adobe in the United States and/or other countries. Copyright 2019 Google LLC.",
  },
  {
    name: 'Fraunces',
    copyright:
      'Copyright 2018 The Fraunces Project Authors (https://github.com/undercasetype/Fraunces)',
  },
  {
    name: 'Instrument Serif',
    copyright:
      'Copyright 2022 The Instrument Serif Project Authors (https://github.com/Instrument/instrument-serif)',
  },
  {
    name: 'JetBrains Mono',
    copyright:
      'Copyright 2020 The JetBrains Mono Project Authors (https://github.com/JetBrains/JetBrainsMono)',
  },
  {
    name: 'Manrope',
    copyright: 'Copyright 2018 The Manrope Project Authors (https://github.com/sharanda/manrope)',
  },
  {
    name: 'Nunito Sans',
    copyright:
      'Copyright 2016 The Nunito Sans Project Authors (https://github.com/Fonthausen/NunitoSans)',
  },
  {
    name: 'Outfit',
    copyright:
      'Copyright 2021 The Outfit Project Authors (https://github.com/Outfitio/Outfit-Fonts)',
  },
  {
    name: 'Patrick Hand',
    copyright: 'Copyright (c) 2010-2012 Patrick Wagesreiter (mail@patrickwagesreiter.at)',
  },
  {
    name: 'Playfair Display',
    copyright:
      'Copyright 2017 The Playfair Display Project Authors (https://github.com/clauseggers/Playfair-Display), with Reserved Font Name "Playfair Display"',
  },
  {
    name: 'Quicksand',
    copyright:
      'Copyright 2011 The Quicksand Project Authors (https://github.com/andrew-paglinawan/QuicksandFamily), with Reserved Font Name “Quicksand”.',
  },
  {
    name: 'Space Grotesk',
    copyright:
      'Copyright 2020 The Space Grotesk Project Authors (https://github.com/floriankarsten/space-grotesk)',
  },
  {
    name: 'Space Mono',
    copyright:
      'Copyright 2016 The Space Mono Project Authors (https://github.com/googlefonts/spacemono)',
  },
  {
    name: 'Young Serif',
    copyright:
      'Copyright 2023 The Young Serif Project Authors (https://github.com/noirblancrouge/YoungSerif)',
  },
];

export const ICON_NOTICES: CopyrightNotice[] = [
  { name: 'Ionicons', copyright: 'Copyright (c) 2015-present Ionic (http://ionic.io/)' },
];
