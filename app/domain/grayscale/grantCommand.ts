/** Grants the secure settings backend. The package name must equal the one in app.json. */
export const GRANT_COMMAND =
  'adb shell pm grant app.tarn.launcher android.permission.WRITE_SECURE_SETTINGS';
