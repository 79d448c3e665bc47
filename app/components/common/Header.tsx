import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import { SIZES, SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { TitleDetail } from './TitleDetail';

/** A longer title, such as a habit's name, is set smaller and may take two lines. */
const MAX_SINGLE_LINE_TITLE_LENGTH = 18;

interface HeaderProps {
  title: string;
  /** A form shows Close instead of Back. */
  isForm?: boolean;
  /** Secondary text at the right edge. */
  detail?: string;
  action?: ReactNode;
}

export function Header({ title, isForm = false, detail, action }: HeaderProps): ReactElement {
  const navigation = useAppNavigation();
  const isLongTitle = title.length > MAX_SINGLE_LINE_TITLE_LENGTH;
  return (
    <View style={styles.header}>
      <IconButton
        icon={isForm ? 'close' : 'chevron-back'}
        accessibilityLabel={isForm ? 'Close' : 'Back'}
        onPress={navigation.goBack}
      />
      <AppText
        role="heading"
        variant={isLongTitle ? 'section' : 'title'}
        numberOfLines={isLongTitle ? 2 : 1}
        style={styles.title}
      >
        {title}
      </AppText>
      <TitleDetail text={detail} />
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: SIZES.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.xs,
    paddingRight: SIZES.gutter,
  },
  title: { flex: 1, marginLeft: 2, marginRight: SPACING.lg },
});
