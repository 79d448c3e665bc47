export type ForegroundWatcher = object;
