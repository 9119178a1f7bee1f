const { AndroidConfig, withAndroidColors, withAndroidColorsNight, withAndroidStyles } = require("expo/config-plugins");

const RESOURCE_NAME = "colorAccent";

function assignColor(value) {
  return (config) => ({
    ...config,
    modResults: AndroidConfig.Colors.assignColorValue(config.modResults, { name: RESOURCE_NAME, value }),
  });
}

function assignThemeAttribute(config) {
  const modResults = AndroidConfig.Styles.assignStylesValue(config.modResults, {
    add: true,
    parent: AndroidConfig.Styles.getAppThemeGroup(),
    name: RESOURCE_NAME,
    value: `@color/${RESOURCE_NAME}`,
  });
  return { ...config, modResults };
}

/** Sets the colour of Android's date picker and text selection handles, which are teal by default. */
module.exports = function withAccentColor(config, { light, dark }) {
  const configWithColors = withAndroidColorsNight(withAndroidColors(config, assignColor(light)), assignColor(dark));
  return withAndroidStyles(configWithColors, assignThemeAttribute);
};
