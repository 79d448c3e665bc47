import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { DIMMING_OPACITIES, getPhotoColors } from '../../domain/wallpapers/wallpaperPhoto';
import type { StoredPhoto } from '../../hooks/wallpapers/useWallpaper';
import { applyAlpha } from '../../theme/colorUtilities';
import { DIMMING_COLOR } from '../../theme/wallpapers/photoColors';

export function PhotoWallpaper({ photo }: { photo: StoredPhoto }): ReactElement {
  // This color shows while the photo decodes, so that Home's text is legible from the first frame.
  const { backgroundColor } = getPhotoColors(photo, photo.dimming);
  const dimmingColor = applyAlpha(DIMMING_COLOR, DIMMING_OPACITIES[photo.dimming]);
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor }]}>
      <Image
        source={{ uri: photo.uri }}
        resizeMode="cover"
        resizeMethod="resize"
        style={StyleSheet.absoluteFill}
      />
      <View style={[StyleSheet.absoluteFill, { backgroundColor: dimmingColor }]} />
    </View>
  );
}
