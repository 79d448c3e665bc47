import { loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';
import { FONT_ASSETS } from '../../theme/fontAssets';
import type { Font } from '../../theme/fontCatalog';

/**
 * Loads `font` and returns it once that has settled; until then, the previous font or null. Android
 * draws a family that failed to load in the system font.
 */
export function useLoadedFont(font: Font): Font | null {
  const [loadedFont, setLoadedFont] = useState<Font | null>(null);

  // useFonts of expo-font loads only the fonts of its first render.
  useEffect(() => {
    let isCurrent = true;
    const requests = [font.regular, font.strong].map((family) =>
      loadAsync(family, FONT_ASSETS[family]),
    );
    void Promise.allSettled(requests).then(() => {
      if (isCurrent) {
        setLoadedFont(font);
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [font]);

  return loadedFont;
}
