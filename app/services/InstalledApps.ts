import type { InstalledApp } from '../domain/apps/installedApp';
import type { Unsubscribe } from './subscription';

export type PackageEvent =
  /** The package was uninstalled from one profile. */
  | { type: 'removed'; packageName: string }
  /** Any other change to the list: an install, an update, or storage or a profile toggling. */
  | { type: 'changed' };

export interface InstalledApps {
  /** Returns every profile's launcher activities except Tarn's own, unsorted. */
  list(): Promise<InstalledApp[]>;
  /** Rejects if `app` is no longer installed or Android refuses to start it. */
  launch(app: InstalledApp): Promise<void>;
  openAppInfo(app: InstalledApp): Promise<void>;
  subscribe(listener: (event: PackageEvent) => void): Unsubscribe;
}
