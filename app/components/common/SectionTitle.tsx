import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { TitleDetail } from './TitleDetail';

interface SectionTitleProps {
  title: string;
  /** Secondary text at the right edge, such as a count. */
  detail?: string;
  action?: ReactNode;
  /** Drops the space that separates a section from the one above. */
  isInCard?: boolean;
}

export function SectionTitle({ title, detail, action, isInCard }: SectionTitleProps): ReactElement {
  return (
    <View style={[styles.row, !isInCard && styles.separated]}>
      <AppText role="heading" variant="section" style={styles.title}>
        {title}
      </AppText>
      <TitleDetail text={detail} />
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  separated: { marginTop: SPACING.sm },
  title: { flexGrow: 1, flexShrink: 1 },
});
