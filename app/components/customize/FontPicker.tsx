import type { ReactElement } from 'react';
import { FONT_IDS } from '../../domain/appearance/appearanceSettings';
import { useSettings } from '../../hooks/useSettings';
import { useRuntime } from '../../runtime/runtimeContext';
import { FONT_CATALOG } from '../../theme/fontCatalog';
import { OptionGrid } from '../common/OptionGrid';
import { ScreenScrollView } from '../common/ScreenScrollView';
import { FontOption } from './FontOption';

export function FontPicker(): ReactElement {
  const { changeSettings } = useRuntime().stores.settings;
  const selectedId = useSettings((settings) => settings.fontId);
  return (
    <ScreenScrollView>
      <OptionGrid accessibilityLabel="Font">
        {FONT_IDS.map((fontId) => (
          <FontOption
            key={fontId}
            font={FONT_CATALOG[fontId]}
            isSelected={fontId === selectedId}
            onSelect={() => changeSettings({ fontId })}
          />
        ))}
      </OptionGrid>
    </ScreenScrollView>
  );
}
