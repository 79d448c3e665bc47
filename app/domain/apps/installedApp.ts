/** One launcher activity in one profile. */
export interface InstalledApp {
  packageName: string;
  activityName: string;
  /** `UserManager.getSerialNumberForUser` of the profile that holds the app. */
  userSerial: number;
  label: string;
  isWorkProfile: boolean;
}

/** Returns a key that is unique among installed apps; a package can have several entries. */
export function getAppKey(app: InstalledApp): string {
  return `${app.packageName}/${app.activityName}/${app.userSerial}`;
}
