const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

module.exports = function withGradleProperty(config, { name, value }) {
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(modConfig.modResults, name, value);
    return modConfig;
  });
};
