import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useLoadedFont } from '../../hooks/customize/useLoadedFont';
import { BODY_FONT, type Font } from '../../theme/fontCatalog';
import { RADII, SPACING } from '../../theme/tokens';
import { getTextStyle, getThemeFonts } from '../../theme/typography';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { PressableScale } from '../common/PressableScale';
import { SelectionRing } from '../common/SelectionRing';

const CATEGORY_NAMES: Record<Font['category'], string> = {
  serif: 'Serif',
  sans: 'Sans',
  mono: 'Mono',
  handwritten: 'Handwritten',
  lowVision: 'For low vision',
};

interface FontOptionProps {
  font: Font;
  isSelected: boolean;
  onSelect(): void;
}

/** A font's name in its own face, two to a row of an `OptionGrid`. */
export function FontOption({ font, isSelected, onSelect }: FontOptionProps): ReactElement {
  const sampleFonts = getThemeFonts(useLoadedFont(font) ?? BODY_FONT);
  const categoryName = CATEGORY_NAMES[font.category];
  return (
    <PressableScale
      role="radio"
      aria-label={font.name}
      accessibilityHint={categoryName}
      aria-checked={isSelected}
      onPress={onSelect}
      style={styles.option}
    >
      <SelectionRing isSelected={isSelected} style={styles.ring}>
        <Card style={styles.card}>
          <AppText style={getTextStyle('fontSample', sampleFonts)}>{font.name}</AppText>
          <AppText variant="caption" colorRole="secondaryText">
            {categoryName}
          </AppText>
        </Card>
      </SelectionRing>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  option: { width: '50%', paddingHorizontal: 2 },
  ring: { flexGrow: 1, borderRadius: RADII.card },
  card: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.cell,
  },
});
