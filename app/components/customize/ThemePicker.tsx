import type { ReactElement } from 'react';
import { View } from 'react-native';
import { THEME_IDS } from '../../domain/appearance/appearanceSettings';
import { useSettings } from '../../hooks/useSettings';
import { useRuntime } from '../../runtime/runtimeContext';
import { THEME_CATALOG } from '../../theme/themeCatalog';
import { SwitchRow } from '../common/SwitchRow';
import { OptionGrid } from './OptionGrid';
import { OptionTile } from './OptionTile';
import { ThemeThumbnail } from './ThemeThumbnail';

export function ThemePicker(): ReactElement {
  const { changeSettings } = useRuntime().stores.settings;
  const selectedId = useSettings((settings) => settings.themeId);
  const isAuto = useSettings((settings) => settings.autoTheme);
  return (
    <View>
      <SwitchRow
        icon="color-wand-outline"
        title="Auto"
        subtitle="Accent color from your wallpaper"
        isOn={isAuto}
        onChange={(autoTheme) => changeSettings({ autoTheme })}
      />
      <OptionGrid accessibilityLabel="Theme">
        {THEME_IDS.map((themeId) => (
          <OptionTile
            key={themeId}
            label={THEME_CATALOG[themeId].name}
            isSelected={themeId === selectedId}
            onSelect={() => changeSettings({ themeId })}
          >
            <ThemeThumbnail themeId={themeId} />
          </OptionTile>
        ))}
      </OptionGrid>
    </View>
  );
}
