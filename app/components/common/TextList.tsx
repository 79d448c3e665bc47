import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getTintColor } from '../../theme/colorUtilities';
import { createThemedStyles } from '../../theme/theme';
import { RADII, SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { Paragraph } from './Paragraph';

const MARKER_SIZE = 26;

interface TextListProps {
  items: readonly string[];
  isNumbered: boolean;
}

export function TextList({ items, isNumbered }: TextListProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="list" style={styles.list}>
      {items.map((item, index) => (
        <View accessible key={item} role="listitem" style={styles.item}>
          <View style={[styles.marker, isNumbered && styles.numberMarker]}>
            {isNumbered ? (
              <AppText variant="smallStrong">{index + 1}</AppText>
            ) : (
              <View style={styles.bullet} />
            )}
          </View>
          <View style={styles.text}>
            <Paragraph text={item} />
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { gap: SPACING.md },
  item: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  marker: {
    minHeight: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
  },
  numberMarker: {
    minWidth: MARKER_SIZE,
    borderRadius: RADII.full,
    backgroundColor: getTintColor(colors.accent),
  },
  bullet: { width: 6, height: 6, borderRadius: RADII.full, backgroundColor: colors.accent },
  text: { flex: 1 },
}));
