import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type RouteParams = {
  Home: undefined;
  Drawer: undefined;
  Habits: undefined;
  HabitDetail: { habitId: string };
  /** Without params it creates a habit. */
  HabitEditor: { habitId: string } | undefined;
  HabitOrder: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

export function useAppNavigation(): NativeStackNavigationProp<RouteParams> {
  return useNavigation<NativeStackNavigationProp<RouteParams>>();
}
