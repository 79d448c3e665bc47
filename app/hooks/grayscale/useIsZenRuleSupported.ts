import { useRuntime } from '../../runtime/runtimeContext';

/** True if grayscale can be set up without a computer, which needs Android 15 or later. */
export function useIsZenRuleSupported(): boolean {
  return useRuntime().services.grayscale.isZenRuleSupported();
}
