import { AndroidConfig } from 'expo/config-plugins';
import { removeSplashLogo } from './withBlankStartingWindow';

const SPLASH_THEME = { name: 'Theme.App.SplashScreen', parent: 'AppTheme' };
const LOGO_ITEM = { $: { name: 'android:windowBackground' }, _: '@drawable/splashscreen_logo' };
const TEMPLATE_STYLES = { resources: { style: [{ $: SPLASH_THEME, item: [LOGO_ITEM] }] } };

describe('removeSplashLogo', () => {
  it('replaces the logo with the background color', () => {
    const styles = removeSplashLogo(TEMPLATE_STYLES);

    expect(AndroidConfig.Styles.getStylesGroupAsObject(styles, SPLASH_THEME)).toEqual({
      'android:windowBackground': '@color/activityBackground',
      'android:windowSplashScreenAnimatedIcon': '@android:color/transparent',
    });
  });

  it('is idempotent', () => {
    const styles = removeSplashLogo(TEMPLATE_STYLES);

    expect(removeSplashLogo(styles)).toEqual(styles);
  });
});
