const assert = require('node:assert/strict');
const { execSync } = require('node:child_process');
const { existsSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { describe, it } = require('node:test');
const { runInNewContext } = require('node:vm');

const { XcodeProject } = require('@bacons/xcode');

const { ios } = require('../../app.config');
const { listSwiftFiles } = require('../../plugins/listSwiftFiles');
const { generateNativeProject, PROJECT_DIRECTORY, runAutolinking } = require('./expoCommands');

function generateIosProject(environment) {
  const directory = generateNativeProject('ios', environment);
  const project = XcodeProject.open(path.join(directory, 'Sincedose.xcodeproj/project.pbxproj'));
  return {
    directory,
    targets: project.rootObject.props.targets,
    readText: (filePath) => readFileSync(path.resolve(directory, filePath), 'utf8'),
  };
}

function listFilePaths(buildPhase) {
  return buildPhase.props.files.map((file) => file.props.fileRef.props.path);
}

function findBuildPhase(target, name) {
  return target.props.buildPhases.find((buildPhase) => buildPhase.props.name === name);
}

/** Runs buildPhase with the variables that Xcode sets. The app's resources go to projectDirectory. */
function runScriptPhase(buildPhase, projectDirectory) {
  const buildSettings = {
    PROJECT_DIR: projectDirectory,
    TARGET_BUILD_DIR: projectDirectory,
    UNLOCALIZED_RESOURCES_FOLDER_PATH: '.',
  };
  execSync(buildPhase.props.shellScript, { env: { ...process.env, ...buildSettings } });
}

describe('iOS project', () => {
  const { directory, targets, readText } = generateIosProject({ SINCEDOSE_APPLE_WATCH: '1' });
  const [appTarget, watchTarget] = targets;

  it('adopts the scene life cycle', () => {
    assert.match(readText('Sincedose/Info.plist'), /<key>UIApplicationSceneManifest<\/key>/);
  });

  it('explains its use of Face ID', () => {
    assert.match(readText('Sincedose/Info.plist'), /<key>NSFaceIDUsageDescription<\/key>\s*<string>Sincedose uses/);
  });

  it('has no push, iCloud or other entitlement', () => {
    assert.doesNotMatch(readText('Sincedose/Sincedose.entitlements'), /<key>/);
  });

  it('compiles the intents in the app target', () => {
    const expectedPaths = ['Sincedose/AppDelegate.swift', ...listSwiftFiles(PROJECT_DIRECTORY, 'targets/siri')];

    assert.deepEqual(listFilePaths(appTarget.getSourcesBuildPhase()), expectedPaths);
  });

  it("updates Siri's phrases at launch", () => {
    assert.match(readText('Sincedose/AppDelegate.swift'), /SincedoseShortcuts\.startUpdatingPhrases\(\)/);
  });

  it('builds a voice bundle that answers in an empty JavaScript context', () => {
    const snapshot = readText(path.join(PROJECT_DIRECTORY, 'test/fixtures/companion/snapshot.json'));
    const request = { command: { type: 'list' }, now: JSON.parse(snapshot).publishedTime, inbox: [], snapshot };

    runScriptPhase(findBuildPhase(appTarget, 'Bundle voice rules'), directory);

    const voice = runInNewContext(`${readText('voice.jsbundle')}; SincedoseVoice`);
    assert.match(JSON.parse(voice.handleRequest(JSON.stringify(request))).text, /Ibuprofen/);
  });

  it('links the local module by classes that exist', () => {
    const localModule = runAutolinking('resolve', 'apple').modules.find((item) => item.packageName === 'sincedose');
    const [{ podspecDir }] = localModule.pods;

    for (const className of [localModule.modules[0].class, localModule.appDelegateSubscribers[0]]) {
      assert.match(readText(path.join(podspecDir, `${className}.swift`)), new RegExp(`class ${className}:`));
    }
  });

  it('links Notifee', () => {
    assert.ok(runAutolinking('react-native-config', 'ios').dependencies['@notifee/react-native'].platforms.ios);
  });

  it('embeds the watch app', () => {
    assert.deepEqual(listFilePaths(findBuildPhase(appTarget, 'Embed Watch Content')), ['SincedoseWatch.app']);
  });

  it('pairs the watch app with the phone app', () => {
    const companionId = watchTarget.getDefaultBuildSetting('INFOPLIST_KEY_WKCompanionAppBundleIdentifier');

    assert.equal(companionId, ios.bundleIdentifier);
  });

  it('compiles targets/watch in the watch target', () => {
    const [group] = watchTarget.props.fileSystemSynchronizedGroups;

    assert.equal(group.props.path, 'watch');
  });

  it('compiles the shared core in the watch target', () => {
    const expectedPaths = listSwiftFiles(PROJECT_DIRECTORY, 'modules/sincedose/ios/Core');

    assert.deepEqual(listFilePaths(watchTarget.getSourcesBuildPhase()), expectedPaths);
  });

  it("activates the phone's side of the watch connection", () => {
    assert.match(readText('Sincedose/Info.plist'), /<key>SincedoseHasWatchApp<\/key>/);
  });

  it('has the watch icon', () => {
    assert.ok(existsSync(path.join(directory, '../targets/watch/Assets.xcassets/AppIcon.appiconset/Contents.json')));
  });
});

describe('iOS project with SINCEDOSE_APPLE_WATCH=0', () => {
  const { targets, readText } = generateIosProject({ SINCEDOSE_APPLE_WATCH: '0' });

  it('omits the watch app', () => {
    const targetNames = targets.map((target) => target.props.name);

    assert.deepEqual(targetNames, ['Sincedose']);
  });

  it("omits the phone's side of the watch connection", () => {
    assert.doesNotMatch(readText('Sincedose/Info.plist'), /SincedoseHasWatchApp/);
  });

  it('keeps the intents', () => {
    assert.ok(listFilePaths(targets[0].getSourcesBuildPhase()).includes('../targets/siri/Intents.swift'));
  });
});
