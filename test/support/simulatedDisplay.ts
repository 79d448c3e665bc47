import type { SharedValue } from 'react-native-reanimated';
import { runAndSettle } from './renderApp';

/** Takes over `requestAnimationFrame` until `restore`, to deliver vsyncs at `refreshRateHz`. */
export function simulateDisplay(refreshRateHz: number) {
  const pendingCallbacks: FrameRequestCallback[] = [];
  let vsyncIndex = 0;
  const spy = jest
    .spyOn(globalThis, 'requestAnimationFrame')
    .mockImplementation((callback) => pendingCallbacks.push(callback));

  function deliverVsync() {
    vsyncIndex += 1;
    for (const callback of pendingCallbacks.splice(0)) {
      callback((vsyncIndex * 1000) / refreshRateHz);
    }
  }

  return {
    restore: () => spy.mockRestore(),

    /** Delivers one second of vsyncs, and returns how many of them changed `sharedValue`. */
    async countChangesInOneSecond(sharedValue: SharedValue<unknown>) {
      const values = new Set([sharedValue.get()]);
      for (let index = 0; index < refreshRateHz; index += 1) {
        await runAndSettle(deliverVsync);
        values.add(sharedValue.get());
      }
      return values.size - 1;
    },
  };
}
