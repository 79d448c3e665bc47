import { Keyboard } from 'react-native';
import type { PanGesture } from 'react-native-gesture-handler';
import { useAppNavigation } from '../../navigation/routes';
import { useSwipeGesture } from '../useSwipeGesture';

export function useCloseDrawerGesture(): PanGesture {
  const navigation = useAppNavigation();

  function closeDrawer(): void {
    Keyboard.dismiss();
    navigation.goBack();
  }

  return useSwipeGesture({ down: closeDrawer });
}
