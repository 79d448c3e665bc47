import type { Grayscale } from '../Grayscale';
import type { AndroidPermission } from './androidPermissions';

export const androidGrayscale: Grayscale = {};

export declare const grayscalePermission: AndroidPermission;
