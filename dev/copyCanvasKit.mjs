// Skia's browser build loads this file at run time. Serving it locally keeps the preview offline.
import { copyFileSync } from 'node:fs';

copyFileSync(
  new URL(import.meta.resolve('canvaskit-wasm/bin/full/canvaskit.wasm')),
  new URL('public/canvaskit.wasm', import.meta.url),
);
