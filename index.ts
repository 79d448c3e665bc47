import { registerRootComponent } from 'expo';
import { createElement, type ReactElement } from 'react';
import { App } from './App';
import { createAppRuntime } from './app/runtime/createAppRuntime';
import { RecoveryScreen } from './app/screens/RecoveryScreen';
import { createAndroidServices } from './app/services/android/createAndroidServices';

function createRootElement(): ReactElement {
  const services = createAndroidServices();
  try {
    return createElement(App, { runtime: createAppRuntime(services) });
  } catch (error) {
    console.error('createAppRuntime failed', error);
    return createElement(RecoveryScreen, { services });
  }
}

// The runtime is created while the bundle loads, because it defines the background task that a
// notification button starts without any activity.
const rootElement = createRootElement();
registerRootComponent(() => rootElement);
