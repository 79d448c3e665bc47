import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getHabitColor } from '../../../theme/habitColors';
import { useTheme } from '../../../theme/theme';
import { SPACING } from '../../../theme/tokens';
import { IconBadge } from '../../common/IconBadge';
import { TextField } from '../../common/TextField';
import type { DraftSectionProps } from './draftSectionProps';

export function NameField({ draft, errors, onChange }: DraftSectionProps): ReactElement {
  const color = getHabitColor(draft.colorId, useTheme());
  return (
    <TextField
      accessibilityLabel="Name"
      placeholder="Name your habit"
      returnKeyType="done"
      value={draft.name}
      error={errors.name}
      leading={<IconBadge icon={`${draft.iconId}-outline`} color={color} />}
      frameStyle={styles.frame}
      onChangeText={(name) => onChange({ name })}
    />
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: 62, paddingLeft: SPACING.sm },
});
