import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/theme';
import { SIZES, SPACING } from '../../theme/tokens';
import { ButtonRow, type ButtonRowProps } from './ButtonRow';

interface FooterProps extends ButtonRowProps {
  /** A form's footer is set off from the fields that scroll under it. */
  isForm?: boolean;
}

export function Footer({ isForm = false, ...buttons }: FooterProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.footer, isForm && styles.formFooter]}>
      <ButtonRow {...buttons} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: { paddingHorizontal: SIZES.gutter, paddingVertical: SPACING.md },
  formFooter: { borderTopWidth: 1, borderTopColor: colors.border },
}));
