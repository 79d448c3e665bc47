/** What Home needs to know about a wallpaper to stay legible on it. Colors are `#RRGGBB`. */
export interface WallpaperColors {
  /** The source of the Auto accent; null if the wallpaper has none or it could not be read. */
  dominantColor: string | null;
  /** The color behind the clock. Home takes light or dark text from its brightness. */
  backgroundColor: string;
}
