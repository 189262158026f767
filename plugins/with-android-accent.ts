import {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
  type ConfigPlugin,
  type Mod,
} from 'expo/config-plugins';

const { Colors, Styles } = AndroidConfig;

const ACCENT_NAME = 'colorAccent';

type ResourceMod = Mod<AndroidConfig.Resources.ResourceXML>;

function createColorMod(value: string): ResourceMod {
  return (config) => ({
    ...config,
    modResults: Colors.assignColorValue(config.modResults, { name: ACCENT_NAME, value }),
  });
}

const assignThemeAccent: ResourceMod = (config) => ({
  ...config,
  modResults: Styles.assignStylesValue(config.modResults, {
    add: true,
    parent: Styles.getAppThemeGroup(),
    name: ACCENT_NAME,
    value: `@color/${ACCENT_NAME}`,
  }),
});

/** Colours what Android draws itself: the date and time dialogs, and text selection handles. */
const withAndroidAccent: ConfigPlugin<{ light: string; dark: string }> = (config, colors) =>
  withPlugins(config, [
    [withAndroidColors, createColorMod(colors.light)],
    [withAndroidColorsNight, createColorMod(colors.dark)],
    [withAndroidStyles, assignThemeAccent],
  ]);

export default withAndroidAccent;
