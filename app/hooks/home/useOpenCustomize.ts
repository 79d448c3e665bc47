import { useAppNavigation } from '../../navigation/routes';
import { useRuntime } from '../../runtime/runtimeContext';

/** Returns the handler of a long-press on Home. */
export function useOpenCustomize(): () => void {
  const navigation = useAppNavigation();
  const { haptics } = useRuntime().services;
  return function openCustomize() {
    haptics.playLight();
    navigation.navigate('Customize');
  };
}
