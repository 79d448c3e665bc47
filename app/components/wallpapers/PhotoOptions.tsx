import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DIMMING_OPACITIES, photoDimmingSchema } from '../../domain/wallpapers/wallpaperPhoto';
import { useSettings } from '../../hooks/useSettings';
import { usePhotoImport } from '../../hooks/wallpapers/usePhotoImport';
import { useStoredPhoto } from '../../hooks/wallpapers/useWallpaper';
import { useRuntime } from '../../runtime/runtimeContext';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { OptionTile } from '../common/OptionTile';
import { SegmentedControl } from '../common/SegmentedControl';
import { PhotoWallpaper } from './PhotoWallpaper';

const DIMMING_OPTIONS = photoDimmingSchema.options.map((value) => ({
  value,
  label: value === 'off' ? 'Off' : `${Math.round(DIMMING_OPACITIES[value] * 100)}%`,
}));

/** The user's photo and its controls, as the content of a `WallpaperSection`. */
export function PhotoOptions(): ReactElement {
  const { changeSettings } = useRuntime().stores.settings;
  const isSelected = useSettings((settings) => settings.wallpaper.kind === 'photo');
  const photo = useStoredPhoto();
  const { isImporting, importPhoto } = usePhotoImport();
  const importButton = (
    <Button
      label={photo ? 'Change photo' : 'Choose a photo'}
      icon="image-outline"
      variant="secondary"
      isCompact={photo !== null}
      isDisabled={isImporting}
      onPress={() => void importPhoto()}
      style={styles.importButton}
    />
  );

  if (photo === null) {
    return <View style={styles.controls}>{importButton}</View>;
  }
  return (
    <>
      <OptionTile
        shape="portrait"
        label="Photo"
        isSelected={isSelected}
        onSelect={() => changeSettings({ wallpaper: { kind: 'photo' } })}
      >
        <PhotoWallpaper photo={photo} />
      </OptionTile>
      <View style={styles.controls}>
        <AppText variant="caption" colorRole="secondaryText">
          Dimming
        </AppText>
        <SegmentedControl
          accessibilityLabel="Photo dimming"
          options={DIMMING_OPTIONS}
          selectedValue={photo.dimming}
          onSelect={(photoDimming) =>
            changeSettings({ wallpaper: { kind: 'photo' }, photoDimming })
          }
        />
        {importButton}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { flex: 1, gap: SPACING.xs, paddingHorizontal: 6 },
  importButton: { marginTop: SPACING.xs },
});
