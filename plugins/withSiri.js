const { CodeGenerator, IOSConfig, withAppDelegate, withPlugins, withXcodeProject } = require('expo/config-plugins');

const { listSwiftFiles } = require('./listSwiftFiles');

const BUILD_PHASE_NAME = 'Bundle voice rules';
const BUILD_PHASE_TYPE = 'PBXShellScriptBuildPhase';

// Xcode extracts App Shortcuts only from the app target, so the intents cannot be in the local module.
function withIntentSources(config) {
  return withXcodeProject(config, (modConfig) => {
    const { projectRoot, projectName } = modConfig.modRequest;
    for (const filepath of listSwiftFiles(projectRoot, 'targets/siri')) {
      IOSConfig.XcodeUtils.addBuildSourceFileToGroup({
        filepath,
        groupName: projectName,
        project: modConfig.modResults,
      });
    }
    return modConfig;
  });
}

function withVoiceBundle(config) {
  return withXcodeProject(config, (modConfig) => {
    const project = modConfig.modResults;
    if (!project.pbxItemByComment(BUILD_PHASE_NAME, BUILD_PHASE_TYPE)) {
      project.addBuildPhase([], BUILD_PHASE_TYPE, BUILD_PHASE_NAME, project.getFirstTarget().uuid, {
        shellPath: '/bin/sh',
        shellScript: '"$PROJECT_DIR/../targets/siri/bundle-voice-rules.sh"',
      });
    }
    return modConfig;
  });
}

function withPhraseUpdates(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: '    SincedoseShortcuts.startUpdatingPhrases()',
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      tag: 'sincedose-siri',
      comment: '//',
    }).contents;
    return modConfig;
  });
}

/** Adds the App Intents of targets/siri, and the voice bundle that answers them, to the iOS app. */
module.exports = function withSiri(config) {
  return withPlugins(config, [withIntentSources, withVoiceBundle, withPhraseUpdates]);
};
