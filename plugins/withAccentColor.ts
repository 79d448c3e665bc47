import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} from 'expo/config-plugins';

interface AccentColorOptions {
  lightColor: string;
  darkColor: string;
}

const { Colors, Styles } = AndroidConfig;
const COLOR_NAME = 'colorAccent';

const withColorResources: ConfigPlugin<AccentColorOptions> = (
  config,
  { lightColor, darkColor },
) => {
  const configWithLightColor = withAndroidColors(config, (mod) => ({
    ...mod,
    modResults: Colors.assignColorValue(mod.modResults, { name: COLOR_NAME, value: lightColor }),
  }));
  return withAndroidColorsNight(configWithLightColor, (mod) => ({
    ...mod,
    modResults: Colors.assignColorValue(mod.modResults, { name: COLOR_NAME, value: darkColor }),
  }));
};

/** Colors the date and time dialogs and the text selection handles, which default to teal. */
const withAccentColor: ConfigPlugin<AccentColorOptions> = (config, options) =>
  withAndroidStyles(withColorResources(config, options), (mod) => ({
    ...mod,
    modResults: Styles.assignStylesValue(mod.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name: COLOR_NAME,
      value: `@color/${COLOR_NAME}`,
    }),
  }));

export default withAccentColor;
