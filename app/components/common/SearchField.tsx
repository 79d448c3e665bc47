import type { ReactElement } from 'react';
import { createThemedStyles, useTheme } from '../../theme/theme';
import { RADII, SPACING } from '../../theme/tokens';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends Pick<
  TextFieldProps,
  'ref' | 'autoFocus' | 'submitBehavior' | 'onSubmitEditing'
> {
  label: string;
  query: string;
  onChangeQuery(query: string): void;
}

export function SearchField({
  label,
  query,
  onChangeQuery,
  ...inputProps
}: SearchFieldProps): ReactElement {
  const { colors } = useTheme();
  const clearButton = (
    <IconButton
      icon="close-circle"
      accessibilityLabel="Clear search"
      color={colors.secondaryText}
      onPress={() => onChangeQuery('')}
    />
  );
  return (
    <TextField
      {...inputProps}
      accessibilityLabel={label}
      placeholder={label}
      value={query}
      onChangeText={onChangeQuery}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="search" colorRole="secondaryText" />}
      trailing={query !== '' && clearButton}
      frameStyle={useStyles().frame}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { borderRadius: RADII.full, borderColor: colors.border, paddingRight: SPACING.xs },
}));
