import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useMemo } from 'react';
import { FlatList, Pressable, useColorScheme } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { AppText } from '../components/common/AppText';
import { FieldError } from '../components/common/FieldError';
import { getAppKey } from '../domain/apps/installedApp';
import { useRecoveryApps } from '../hooks/useRecoveryApps';
import type { AppServices } from '../services/AppServices';
import { createTheme, createThemedStyles, ThemeContext } from '../theme/theme';
import { getThemePalette } from '../theme/themeCatalog';
import { RADII, SIZES, SPACING } from '../theme/tokens';

const PRESSED_OPACITY = 0.6;

interface RecoveryScreenProps {
  services: Pick<AppServices, 'installedApps' | 'lifecycle'>;
}

function RecoveryContent({ services }: RecoveryScreenProps): ReactElement {
  const styles = useStyles();
  const { apps, errorMessage, launchApp } = useRecoveryApps(services.installedApps);
  return (
    <SafeAreaProvider>
      <SafeAreaView style={styles.screen}>
        <AppText role="heading" variant="title">
          Tarn ran into a problem
        </AppText>
        <AppText colorRole="secondaryText">You can still open your apps.</AppText>
        <Pressable
          role="button"
          onPress={() => services.lifecycle.reload()}
          style={({ pressed }) => [styles.button, pressed && styles.pressed]}
        >
          <AppText isCentered variant="bodyStrong" colorRole="onPrimary">
            Restart Tarn
          </AppText>
        </Pressable>
        <FieldError message={errorMessage} />
        <FlatList
          data={apps}
          keyExtractor={getAppKey}
          renderItem={({ item: app }) => (
            <Pressable
              role="button"
              onPress={() => launchApp(app)}
              style={({ pressed }) => [styles.row, pressed && styles.pressed]}
            >
              <AppText variant="large">
                {app.isWorkProfile ? `${app.label} (Work)` : app.label}
              </AppText>
            </Pressable>
          )}
        />
      </SafeAreaView>
    </SafeAreaProvider>
  );
}

/**
 * Shown when start-up or rendering fails. Tarn is the user's only home screen, so this lists their
 * apps without any store, navigator or animation library.
 */
export function RecoveryScreen({ services }: RecoveryScreenProps): ReactElement {
  const palette = getThemePalette('system', useColorScheme() === 'dark');
  const theme = useMemo(() => createTheme(palette), [palette]);
  return (
    <ThemeContext value={theme}>
      <StatusBar style="auto" />
      <RecoveryContent services={services} />
    </ThemeContext>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: {
    flex: 1,
    gap: SPACING.sm,
    paddingTop: SPACING.xl,
    paddingHorizontal: SPACING.xl,
    backgroundColor: colors.background,
  },
  button: {
    minHeight: SIZES.button,
    justifyContent: 'center',
    marginVertical: SPACING.sm,
    borderRadius: RADII.full,
    backgroundColor: colors.primary,
  },
  row: { minHeight: SIZES.button, justifyContent: 'center' },
  pressed: { opacity: PRESSED_OPACITY },
}));
