import type { RuntimeDependencies } from '../runtimeDependencies';

export function watchFocusDeadline(dependencies: RuntimeDependencies): void {}
