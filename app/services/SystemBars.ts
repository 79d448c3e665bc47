export type SystemBars = object;
