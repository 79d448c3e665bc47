import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import { createThemedStyles } from '../../theme/theme';
import { RADII, SIZES, SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { PressableScale } from '../common/PressableScale';

/** An outline where the next habit's card will be. */
export function NewHabitPrompt(): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <PressableScale onPress={() => navigation.navigate('HabitEditor')} style={styles.prompt}>
      <Icon name="leaf-outline" colorRole="accent" />
      <View style={styles.text}>
        <AppText variant="bodyStrong">Add a habit of your own</AppText>
        <AppText variant="small" colorRole="secondaryText">
          A few pages, a short walk, a quiet minute. Start with something small.
        </AppText>
      </View>
      <Icon name="chevron-forward" size={SIZES.iconSmall} colorRole="secondaryText" />
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  prompt: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
  text: { flex: 1 },
}));
