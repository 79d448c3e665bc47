import type { ListedApp } from '../../domain/apps/appList';
import { MAX_FAVORITE_COUNT } from '../../domain/apps/favoriteApps';
import { useRuntime } from '../../runtime/runtimeContext';
import type { AppEditResult } from '../../stores/apps/appPreferenceActions';
import type { SnackbarMessage } from '../../stores/snackbarStore';

const REFUSAL_MESSAGES = {
  notLoaded: 'Tarn couldn’t read your app settings, so nothing was changed.',
  favoriteLimit: `Home has room for ${MAX_FAVORITE_COUNT} apps. Remove one first.`,
};

interface AppActions {
  hideApp(): void;
  unhideApp(): void;
  addToHome(): void;
  removeFromHome(): void;
  swapWithFavorite(otherApp: ListedApp): void;
  /** Returns false if the name was not stored. */
  renameApp(name: string): boolean;
  openAppInfo(): void;
}

/** Returns what the user can do with `app`. Each action reports its outcome in the snackbar. */
export function useAppActions(app: ListedApp): AppActions {
  const { services, stores } = useRuntime();
  const { appActions, snackbar } = stores;
  const { displayName, packageName } = app;

  function reportResult(result: AppEditResult, confirmation?: SnackbarMessage): boolean {
    const message = result === 'applied' ? confirmation : { text: REFUSAL_MESSAGES[result] };
    if (message) {
      snackbar.showMessage(message);
    }
    return result === 'applied';
  }

  function openAppInfo(): void {
    services.installedApps.openAppInfo(app).catch(() => {
      snackbar.showMessage({ text: `App info for ${displayName} could not be opened.` });
    });
  }

  return {
    hideApp: () =>
      reportResult(appActions.hidePackage(packageName), {
        text: `${displayName} is hidden`,
        action: { label: 'Undo', onPress: () => appActions.unhidePackage(packageName) },
      }),
    unhideApp: () =>
      reportResult(appActions.unhidePackage(packageName), {
        text: `${displayName} is back in your apps`,
        action: { label: 'Undo', onPress: () => appActions.hidePackage(packageName) },
      }),
    addToHome: () =>
      reportResult(appActions.addFavorite(app), { text: `Added ${displayName} to Home` }),
    removeFromHome: () =>
      reportResult(appActions.removeFavorite(app), { text: `Removed ${displayName} from Home` }),
    swapWithFavorite: (otherApp) => reportResult(appActions.swapFavorites(app, otherApp)),
    renameApp: (name) => reportResult(appActions.renameApp(app, name)),
    openAppInfo,
  };
}
