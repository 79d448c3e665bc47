import type { ListedApp } from '../../domain/apps/appList';
import type { ActionResult } from '../../domain/common/actionResult';
import { useRuntime } from '../../runtime/runtimeContext';
import type { SnackbarMessage } from '../../stores/snackbarStore';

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

  function reportResult(result: ActionResult, confirmation?: SnackbarMessage): boolean {
    const message = result.isApplied ? confirmation : { text: result.message };
    if (message) {
      snackbar.showMessage(message);
    }
    return result.isApplied;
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
