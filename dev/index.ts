// Expo's runtime provides the loader for the dynamic import below.
import 'expo';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';

// Skia reads the CanvasKit global when it is first imported, so the app is imported afterward.
void LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` })
  .then(() => import('./startPreview'))
  .then(({ startPreview }) => startPreview());
