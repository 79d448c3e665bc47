import type { SystemBars } from '../SystemBars';

export const androidSystemBars: SystemBars = {};
