import type { ReactElement } from 'react';
import { CLOCK_STYLE_IDS } from '../../domain/appearance/appearanceSettings';
import { useSettings } from '../../hooks/useSettings';
import { useRuntime } from '../../runtime/runtimeContext';
import { CLOCK_STYLES } from '../clock/clockStyles';
import { AppText } from '../common/AppText';
import { OptionGrid } from '../common/OptionGrid';
import { OptionTile } from '../common/OptionTile';
import { ScreenScrollView } from '../common/ScreenScrollView';
import { SegmentedControl } from '../common/SegmentedControl';
import { ClockThumbnail } from './ClockThumbnail';

const TIME_FORMATS = [
  { value: 'system', label: 'System' },
  { value: 'h12', label: '12-hour' },
  { value: 'h24', label: '24-hour' },
] as const;

function TimeFormatPicker(): ReactElement {
  const { changeSettings } = useRuntime().stores.settings;
  const use24h = useSettings((settings) => settings.use24h);
  const fixedFormat = use24h ? 'h24' : 'h12';
  return (
    <SegmentedControl
      accessibilityLabel="Time format"
      options={TIME_FORMATS}
      selectedValue={use24h === null ? 'system' : fixedFormat}
      onSelect={(format) =>
        changeSettings({ use24h: format === 'system' ? null : format === 'h24' })
      }
    />
  );
}

export function ClockPicker(): ReactElement {
  const { changeSettings } = useRuntime().stores.settings;
  const selectedId = useSettings((settings) => settings.clockStyleId);
  return (
    <ScreenScrollView>
      <OptionGrid accessibilityLabel="Clock style">
        {CLOCK_STYLE_IDS.map((clockStyleId) => (
          <OptionTile
            key={clockStyleId}
            label={CLOCK_STYLES[clockStyleId].name}
            shape="square"
            isSelected={clockStyleId === selectedId}
            onSelect={() => changeSettings({ clockStyleId })}
          >
            <ClockThumbnail clockStyleId={clockStyleId} />
          </OptionTile>
        ))}
      </OptionGrid>
      <AppText role="heading" variant="smallStrong" colorRole="secondaryText">
        Time format
      </AppText>
      <TimeFormatPicker />
    </ScreenScrollView>
  );
}
