import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { Button, type ButtonProps } from './Button';

export interface ButtonRowProps {
  primary: ButtonProps;
  secondary?: ButtonProps;
}

/** A secondary and a primary button at widths of 1 : 2. A long secondary label takes more. */
export function ButtonRow({ primary, secondary }: ButtonRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {secondary && <Button variant="secondary" {...secondary} style={styles.secondary} />}
      <Button {...primary} style={styles.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  secondary: { minWidth: '33%', maxWidth: '50%' },
  primary: { flex: 1 },
});
