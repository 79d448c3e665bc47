import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { GuideTopicId } from '../domain/guide/guideTopic';

export type RouteParams = {
  Home: undefined;
  Drawer: undefined;
  Habits: undefined;
  HabitDetail: { habitId: string };
  /** Without params it creates a habit. */
  HabitEditor: { habitId: string } | undefined;
  HabitOrder: undefined;
  HiddenApps: undefined;
  Tasks: { shouldFocusInput?: boolean; taskId?: string } | undefined;
  Focus: undefined;
  BlockList: undefined;
  BlockedApp: { packageName: string };
  AccessibilityDisclosure: undefined;
  Wellbeing: undefined;
  Customize: undefined;
  Settings: undefined;
  About: undefined;
  Licenses: undefined;
  Onboarding: undefined;
  OnboardingReview: undefined;
  Guide: undefined;
  GuideTopic: { topicId: GuideTopicId };
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

export function useAppNavigation(): NativeStackNavigationProp<RouteParams> {
  return useNavigation<NativeStackNavigationProp<RouteParams>>();
}
