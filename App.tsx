import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AppListProvider } from './app/components/apps/AppListProvider';
import { AppearanceProvider } from './app/components/common/AppearanceProvider';
import { useIsOnboardingRequired } from './app/hooks/onboarding/useIsOnboardingRequired';
import { useStartupStatus } from './app/hooks/useStartupStatus';
import { AppNavigationContainer } from './app/navigation/AppNavigationContainer';
import type { RouteParams } from './app/navigation/routes';
import type { AppRuntime } from './app/runtime/createAppRuntime';
import { RuntimeContext } from './app/runtime/runtimeContext';
import { AboutScreen } from './app/screens/AboutScreen';
import { AccessibilityDisclosureScreen } from './app/screens/AccessibilityDisclosureScreen';
import { BlockedAppScreen } from './app/screens/BlockedAppScreen';
import { BlockListScreen } from './app/screens/BlockListScreen';
import { CustomizeScreen } from './app/screens/CustomizeScreen';
import { DrawerScreen } from './app/screens/DrawerScreen';
import { FocusScreen } from './app/screens/FocusScreen';
import { GuideScreen } from './app/screens/GuideScreen';
import { GuideTopicScreen } from './app/screens/GuideTopicScreen';
import { HabitDetailScreen } from './app/screens/HabitDetailScreen';
import { HabitEditorScreen } from './app/screens/HabitEditorScreen';
import { HabitOrderScreen } from './app/screens/HabitOrderScreen';
import { HabitsScreen } from './app/screens/HabitsScreen';
import { HiddenAppsScreen } from './app/screens/HiddenAppsScreen';
import { HomeScreen } from './app/screens/HomeScreen';
import { LicensesScreen } from './app/screens/LicensesScreen';
import { OnboardingReviewScreen } from './app/screens/OnboardingReviewScreen';
import { OnboardingScreen } from './app/screens/OnboardingScreen';
import { RecoveryScreen } from './app/screens/RecoveryScreen';
import { SettingsScreen } from './app/screens/SettingsScreen';
import { TasksScreen } from './app/screens/TasksScreen';
import { WellbeingScreen } from './app/screens/WellbeingScreen';

const Stack = createNativeStackNavigator<RouteParams>();

function AppStack(): ReactElement {
  const isOnboardingRequired = useIsOnboardingRequired();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation: 'slide_from_right' }}>
      {isOnboardingRequired ? (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      ) : (
        <Stack.Screen name="Home" component={HomeScreen} />
      )}
      {/* A change of `navigationKey` closes these screens, which leaves only the new root. */}
      <Stack.Group navigationKey={isOnboardingRequired ? 'onboarding' : 'home'}>
        <Stack.Screen
          name="Drawer"
          component={DrawerScreen}
          options={{ animation: 'slide_from_bottom' }}
        />
        <Stack.Screen name="Habits" component={HabitsScreen} />
        <Stack.Screen name="HabitDetail" component={HabitDetailScreen} />
        <Stack.Screen name="HabitEditor" component={HabitEditorScreen} />
        <Stack.Screen name="HabitOrder" component={HabitOrderScreen} />
        <Stack.Screen name="HiddenApps" component={HiddenAppsScreen} />
        <Stack.Screen name="Tasks" component={TasksScreen} />
        <Stack.Screen name="Focus" component={FocusScreen} />
        <Stack.Screen name="BlockList" component={BlockListScreen} />
        <Stack.Screen
          name="BlockedApp"
          component={BlockedAppScreen}
          options={{ animation: 'none' }}
        />
        <Stack.Screen name="AccessibilityDisclosure" component={AccessibilityDisclosureScreen} />
        <Stack.Screen name="Wellbeing" component={WellbeingScreen} />
        <Stack.Screen name="Guide" component={GuideScreen} />
        <Stack.Screen name="GuideTopic" component={GuideTopicScreen} />
        <Stack.Screen name="Customize" component={CustomizeScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
        <Stack.Screen name="OnboardingReview" component={OnboardingReviewScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}

export function App({ runtime }: { runtime: AppRuntime }): ReactElement | null {
  const startupStatus = useStartupStatus(runtime);
  const recoveryScreen = <RecoveryScreen services={runtime.services} />;
  if (startupStatus !== 'ready') {
    return startupStatus === 'failed' ? recoveryScreen : null;
  }
  return (
    <ErrorBoundary fallback={recoveryScreen}>
      <RuntimeContext value={runtime}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <AppearanceProvider>
                <AppListProvider>
                  <AppNavigationContainer>
                    <AppStack />
                  </AppNavigationContainer>
                </AppListProvider>
              </AppearanceProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </RuntimeContext>
    </ErrorBoundary>
  );
}
