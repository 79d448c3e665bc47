import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  HABIT_COLOR_IDS,
  HABIT_ICON_IDS,
  type HabitColorId,
  type HabitIconId,
} from '../../../domain/habits/habit';
import { getForegroundColor } from '../../../theme/colorUtilities';
import { getHabitColor } from '../../../theme/habitColors';
import { createThemedStyles, useTheme } from '../../../theme/theme';
import { RADII } from '../../../theme/tokens';
import { Icon } from '../../common/Icon';
import { SectionTitle } from '../../common/SectionTitle';
import type { DraftSectionProps } from './draftSectionProps';
import { SquareOptionPicker } from './SquareOptionPicker';

const ICON_LABELS: Record<HabitIconId, string> = {
  barbell: 'Barbell',
  book: 'Book',
  leaf: 'Leaf',
  walk: 'Walking',
  bed: 'Bed',
  nutrition: 'Apple',
  sunny: 'Sun',
  'musical-notes': 'Music',
  medkit: 'Medicine',
  heart: 'Heart',
  bicycle: 'Bicycle',
  pencil: 'Pencil',
  water: 'Water drop',
  language: 'Language',
  body: 'Body',
  brush: 'Brush',
  call: 'Phone',
  sparkles: 'Sparkles',
};

export function AppearanceSection({
  draft,
  onChange,
}: Omit<DraftSectionProps, 'errors'>): ReactElement {
  const styles = useStyles();
  const theme = useTheme();

  function renderColor(colorId: HabitColorId, isSelected: boolean): ReactElement {
    const color = getHabitColor(colorId, theme);
    return (
      <View style={[styles.option, styles.swatch, { backgroundColor: color }]}>
        {isSelected && <Icon name="checkmark" color={getForegroundColor(color)} />}
      </View>
    );
  }

  function renderIcon(iconId: HabitIconId, isSelected: boolean): ReactElement {
    return (
      <View style={[styles.option, styles.tile, isSelected && styles.selectedTile]}>
        <Icon name={`${iconId}-outline`} colorRole={isSelected ? 'onPrimary' : 'text'} />
      </View>
    );
  }

  return (
    <>
      <SectionTitle title="Look" />
      <SquareOptionPicker
        accessibilityLabel="Color"
        optionIds={HABIT_COLOR_IDS}
        selectedId={draft.colorId}
        getLabel={(colorId) => `Color ${colorId}`}
        renderOption={renderColor}
        onSelect={(colorId) => onChange({ colorId })}
      />
      <SquareOptionPicker
        accessibilityLabel="Icon"
        optionIds={HABIT_ICON_IDS}
        selectedId={draft.iconId}
        getLabel={(iconId) => `${ICON_LABELS[iconId]} icon`}
        renderOption={renderIcon}
        onSelect={(iconId) => onChange({ iconId })}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  option: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  swatch: { margin: 3, borderRadius: RADII.full },
  tile: {
    borderRadius: RADII.cell,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedTile: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
