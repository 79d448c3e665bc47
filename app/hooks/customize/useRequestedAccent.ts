import { getRequestedAccent } from '../../domain/appearance/accentColor';
import { resolveSwatchShade } from '../../theme/accentSwatches';
import type { Palette } from '../../theme/palettes';
import { useSettings } from '../useSettings';

/** Returns the accent for `palette` before any contrast adjustment. Auto uses `dominantColor`. */
export function useRequestedAccent(palette: Palette, dominantColor: string | null): string {
  const accent = useSettings((settings) => getRequestedAccent(settings, dominantColor));
  return accent === null ? palette.colors.accent : resolveSwatchShade(accent, palette.isDark);
}
