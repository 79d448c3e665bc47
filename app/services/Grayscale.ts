export type Grayscale = object;
