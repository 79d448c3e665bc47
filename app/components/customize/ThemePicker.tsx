import type { ReactElement } from 'react';
import { THEME_IDS } from '../../domain/appearance/appearanceSettings';
import { useSettings } from '../../hooks/useSettings';
import { useRuntime } from '../../runtime/runtimeContext';
import { THEME_CATALOG } from '../../theme/themeCatalog';
import { ListCard } from '../common/ListCard';
import { OptionGrid } from '../common/OptionGrid';
import { OptionTile } from '../common/OptionTile';
import { ScreenScrollView } from '../common/ScreenScrollView';
import { SwitchRow } from '../common/SwitchRow';
import { ThemeThumbnail } from './ThemeThumbnail';

export function ThemePicker(): ReactElement {
  const { changeSettings } = useRuntime().stores.settings;
  const selectedId = useSettings((settings) => settings.themeId);
  const isAuto = useSettings((settings) => settings.autoTheme);
  return (
    <ScreenScrollView>
      <ListCard>
        <SwitchRow
          icon="color-wand-outline"
          title="Auto"
          subtitle="Accent from your wallpaper"
          isOn={isAuto}
          onChange={(autoTheme) => changeSettings({ autoTheme })}
        />
      </ListCard>
      <OptionGrid accessibilityLabel="Theme">
        {THEME_IDS.map((themeId) => (
          <OptionTile
            key={themeId}
            label={THEME_CATALOG[themeId].name}
            shape="landscape"
            isSelected={themeId === selectedId}
            onSelect={() => changeSettings({ themeId })}
          >
            <ThemeThumbnail themeId={themeId} />
          </OptionTile>
        ))}
      </OptionGrid>
    </ScreenScrollView>
  );
}
