import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { HABIT_TEMPLATES, type HabitTemplate } from '../../../domain/habits/habitTemplates';
import { SIZES, SPACING } from '../../../theme/tokens';
import { AppText } from '../../common/AppText';
import { Chip } from '../../common/Chip';

interface TemplatePickerProps {
  habitName: string;
  onSelect(template: HabitTemplate): void;
}

export function TemplatePicker({ habitName, onSelect }: TemplatePickerProps): ReactElement {
  return (
    <View>
      <AppText variant="small" colorRole="secondaryText">
        Or start from an idea
      </AppText>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label="Habit ideas"
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.chips}
      >
        {HABIT_TEMPLATES.map((template) => (
          <Chip
            key={template.name}
            label={template.name}
            icon={`${template.iconId}-outline`}
            isSelected={template.name === habitName}
            onPress={() => onSelect(template)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -SIZES.gutter },
  chips: {
    gap: SPACING.sm,
    paddingHorizontal: SIZES.gutter,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
});
