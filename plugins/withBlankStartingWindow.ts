import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidColorsNight,
  withAndroidStyles,
} from 'expo/config-plugins';

type ResourceXML = AndroidConfig.Resources.ResourceXML;

interface BlankStartingWindowOptions {
  darkBackgroundColor: string;
}

/** expo-system-ui writes `backgroundColor` from app.json to this resource, with no night value. */
const BACKGROUND_COLOR_NAME = 'activityBackground';
const SPLASH_THEME = { name: 'Theme.App.SplashScreen', parent: 'AppTheme' };
const SPLASH_THEME_ITEMS = [
  { name: 'android:windowBackground', value: `@color/${BACKGROUND_COLOR_NAME}` },
  // From Android 12 the system draws the app icon unless the theme names another drawable.
  {
    name: 'android:windowSplashScreenAnimatedIcon',
    value: '@android:color/transparent',
    targetApi: '31',
  },
];

/** Returns a copy of `styles` whose splash theme draws only the background color. */
export function removeSplashLogo(styles: ResourceXML): ResourceXML {
  let result = structuredClone(styles);
  for (const item of SPLASH_THEME_ITEMS) {
    result = AndroidConfig.Styles.assignStylesValue(result, {
      ...item,
      add: true,
      parent: SPLASH_THEME,
    });
  }
  return result;
}

const withDarkBackground: ConfigPlugin<BlankStartingWindowOptions> = (
  config,
  { darkBackgroundColor },
) =>
  withAndroidColorsNight(config, (mod) => ({
    ...mod,
    modResults: AndroidConfig.Colors.assignColorValue(mod.modResults, {
      name: BACKGROUND_COLOR_NAME,
      value: darkBackgroundColor,
    }),
  }));

/** Without this plugin, a logo appears on every Home press that has to start the process. */
const withBlankStartingWindow: ConfigPlugin<BlankStartingWindowOptions> = (config, options) =>
  withAndroidStyles(withDarkBackground(config, options), (mod) => ({
    ...mod,
    modResults: removeSplashLogo(mod.modResults),
  }));

export default withBlankStartingWindow;
