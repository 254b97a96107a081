const { writeFile } = require('node:fs/promises');

const { XcodeProject } = require('@bacons/xcode');
const { build: serializeProject } = require('@bacons/xcode/json');
const { IOSConfig, withFinalizedMod, withInfoPlist, withPlugins } = require('expo/config-plugins');

const { name: WATCH_TARGET_NAME } = require('../targets/watch/expo-target.config');
const { listSwiftFiles } = require('./listSwiftFiles');

// A finalized mod runs last, after @bacons/apple-targets has written the watch target.
function withCoreSources(config) {
  return withFinalizedMod(config, [
    'ios',
    async (modConfig) => {
      const { projectRoot } = modConfig.modRequest;
      const project = XcodeProject.open(IOSConfig.Paths.getPBXProjectPath(projectRoot));
      const { mainGroup, targets } = project.rootObject.props;
      const buildPhase = targets.find((target) => target.props.name === WATCH_TARGET_NAME).getSourcesBuildPhase();
      const group = mainGroup.createGroup({ name: 'SincedoseCore' });
      for (const filePath of listSwiftFiles(projectRoot, 'modules/sincedose/ios/Core')) {
        buildPhase.createFile({ fileRef: group.createFile({ path: filePath, sourceTree: 'SOURCE_ROOT' }) });
      }
      await writeFile(project.filePath, serializeProject(project.toJSON()));
      return modConfig;
    },
  ]);
}

function withWatchFlag(config) {
  return withInfoPlist(config, (modConfig) => {
    modConfig.modResults.SincedoseHasWatchApp = true;
    return modConfig;
  });
}

/** Adds the app in targets/watch. modules/sincedose reads the flag and activates the phone's side of the connection. */
module.exports = function withAppleWatch(config) {
  return withPlugins(config, ['@bacons/apple-targets', withCoreSources, withWatchFlag]);
};
