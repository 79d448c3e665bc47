import { useState } from 'react';
import { useRuntime } from '../../runtime/runtimeContext';

interface PhotoImport {
  isImporting: boolean;
  /** Opens the system photo picker, and makes the chosen photo the wallpaper. */
  importPhoto(): Promise<void>;
}

export function usePhotoImport(): PhotoImport {
  const { database, services, stores } = useRuntime();
  const [isImporting, setIsImporting] = useState(false);

  async function replacePhoto(): Promise<void> {
    const photo = await services.wallpaperPhotos.pickPhoto();
    if (photo === null) {
      return;
    }
    const didChange = stores.settings.changeSettings({
      wallpaper: { kind: 'photo' },
      wallpaperPhoto: photo,
    });
    // The stored settings name the previous file until this write succeeds.
    if (didChange && (await database.flush())) {
      await services.wallpaperPhotos
        .deletePhotosExcept(photo.fileName)
        .catch(() =>
          stores.snackbar.showMessage({ text: 'The previous photo could not be removed.' }),
        );
    }
  }

  async function importPhoto(): Promise<void> {
    setIsImporting(true);
    await replacePhoto().catch(() =>
      stores.snackbar.showMessage({ text: 'That photo could not be used. Try another one.' }),
    );
    setIsImporting(false);
  }

  return { isImporting, importPhoto };
}
