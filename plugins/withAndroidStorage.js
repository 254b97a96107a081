const { AndroidConfig, withAndroidManifest, withPlugins } = require('expo/config-plugins');

const withGradleProperty = require('./withGradleProperty');

// From Android 12, allowBackup="false" no longer stops a device-to-device transfer. The rules are in modules/sincedose.
function withDataExtractionRules(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });
}

/** Keeps app data on the phone, and raises AsyncStorage's limit from its default of 6 MB. */
module.exports = function withAndroidStorage(config) {
  return withPlugins(config, [
    withDataExtractionRules,
    [withGradleProperty, { name: 'AsyncStorage_db_size_in_MB', value: '200' }],
  ]);
};
