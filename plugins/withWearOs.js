const { withPlugins, withSettingsGradle } = require('expo/config-plugins');

const withGradleProperty = require('./withGradleProperty');

const WEAR_PROJECT_SETTINGS = `
include ':wear'
project(':wear').projectDir = new File(rootDir, '../targets/wear')
`;

function withWearProject(config) {
  return withSettingsGradle(config, (modConfig) => {
    if (!modConfig.modResults.contents.includes(WEAR_PROJECT_SETTINGS)) {
      modConfig.modResults.contents += WEAR_PROJECT_SETTINGS;
    }
    return modConfig;
  });
}

/** Adds the app in targets/wear. modules/sincedose reads the property and links the phone's side of the connection. */
module.exports = function withWearOs(config) {
  return withPlugins(config, [withWearProject, [withGradleProperty, { name: 'sincedose.hasWearApp', value: 'true' }]]);
};
