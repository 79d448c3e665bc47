import { type ComponentType, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Header } from '../components/common/Header';
import { Screen } from '../components/common/Screen';
import { SegmentedControl } from '../components/common/SegmentedControl';
import { AccentPicker } from '../components/customize/AccentPicker';
import { ClockPicker } from '../components/customize/ClockPicker';
import { FontPicker } from '../components/customize/FontPicker';
import { HomePreview } from '../components/customize/HomePreview';
import { ThemePicker } from '../components/customize/ThemePicker';
import { WallpaperPicker } from '../components/wallpapers/WallpaperPicker';
import { useMeasuredSize } from '../hooks/useMeasuredSize';
import { SIZES, SPACING } from '../theme/tokens';

const TABS = [
  { value: 'theme', label: 'Theme' },
  { value: 'color', label: 'Color' },
  { value: 'font', label: 'Font' },
  { value: 'clock', label: 'Clock' },
  { value: 'wallpaper', label: 'Wallpaper' },
] as const;

type TabId = (typeof TABS)[number]['value'];

const PICKERS: Record<TabId, ComponentType> = {
  theme: ThemePicker,
  color: AccentPicker,
  font: FontPicker,
  clock: ClockPicker,
  wallpaper: WallpaperPicker,
};

/** With the keyboard open, the preview shrinks so that a field and its error keep this much. */
const MIN_PICKER_HEIGHT = 132;

export function CustomizeScreen(): ReactElement {
  const [tabId, setTabId] = useState<TabId>('theme');
  const [screenSize, handleLayout] = useMeasuredSize();
  const Picker = PICKERS[tabId];

  return (
    <Screen
      header={<Header title="Customize" />}
      background={<View onLayout={handleLayout} style={StyleSheet.absoluteFill} />}
    >
      <View style={styles.preview}>{screenSize && <HomePreview screenSize={screenSize} />}</View>
      <View style={styles.tabs}>
        <SegmentedControl<TabId>
          isProportional
          accessibilityLabel="What to customize"
          options={TABS}
          selectedValue={tabId}
          onSelect={setTabId}
        />
      </View>
      <View style={styles.picker}>
        <Picker />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1 },
  tabs: { paddingHorizontal: SIZES.gutter, paddingVertical: SPACING.md },
  picker: { flex: 1, minHeight: MIN_PICKER_HEIGHT },
});
