import type { Files } from '../Files';

export const androidFiles: Files = {};
