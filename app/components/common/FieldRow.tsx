import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { FieldError } from './FieldError';
import { ListRow, type ListRowProps } from './ListRow';

interface FieldRowProps extends ListRowProps {
  error: string | undefined;
}

/** A row of a `ListCard` that holds a form field, with the field's error below it. */
export function FieldRow({ error, ...rowProps }: FieldRowProps): ReactElement {
  return (
    <View style={error !== undefined && styles.invalid}>
      <ListRow {...rowProps} />
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  invalid: { paddingBottom: SPACING.sm },
});
