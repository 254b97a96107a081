const assert = require('node:assert/strict');
const { existsSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { describe, it } = require('node:test');

const { AndroidConfig, XML } = require('expo/config-plugins');

const { android } = require('../../app.config');
const { generateNativeProject, PROJECT_DIRECTORY, runAutolinking } = require('./expoCommands');

const MODULE_SOURCE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'modules/sincedose/android/src');
const WEAR_SOURCE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'targets/wear/src/main');

describe('Android project', async () => {
  const directory = generateNativeProject('android', { SINCEDOSE_WEAR_OS: '1' });
  const readText = (filePath) => readFileSync(path.resolve(directory, filePath), 'utf8');
  const readXml = (filePath) => XML.parseXMLAsync(readText(filePath));
  const manifest = await readXml('app/src/main/AndroidManifest.xml');
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  const { shortcuts } = await readXml('app/src/main/res/xml/shortcuts.xml');

  it('turns cloud backup off', () => {
    assert.equal(application.$['android:allowBackup'], 'false');
  });

  it('excludes all app data from a device transfer', async () => {
    const resourcePath = application.$['android:dataExtractionRules'].replace('@', '');
    const rules = await readXml(path.join(MODULE_SOURCE_DIRECTORY, `core/res/${resourcePath}.xml`));
    const excludedDomains = rules['data-extraction-rules']['device-transfer'][0].exclude.map((rule) => rule.$.domain);

    assert.deepEqual(excludedDomains, ['root', 'file', 'database', 'sharedpref', 'external']);
  });

  it('requests only the permissions that the app uses', () => {
    const permissions = manifest.manifest['uses-permission'].filter((item) => item.$['tools:node'] !== 'remove');
    const names = permissions.map((item) => item.$['android:name'].replace('android.permission.', ''));

    assert.deepEqual(names.sort(), ['INTERNET', 'USE_BIOMETRIC', 'USE_FINGERPRINT', 'VIBRATE']);
  });

  it('raises the size limit of AsyncStorage', () => {
    assert.match(readText('gradle.properties'), /^AsyncStorage_db_size_in_MB=200$/m);
  });

  it("names Notifee's Maven repository", () => {
    const [{ url }] = JSON.parse(readText('gradle.properties').match(/^android\.extraMavenRepos=(.*)$/m)[1]);

    assert.ok(existsSync(path.join(directory, 'app', url, 'app/notifee/core')));
  });

  it('has a monochrome launcher icon', () => {
    assert.match(readText('app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml'), /<monochrome /);
  });

  it('has the notification icon', () => {
    assert.ok(existsSync(path.join(MODULE_SOURCE_DIRECTORY, 'main/res/drawable-xxhdpi/notification_icon.png')));
  });

  it('opens sincedose:// links', () => {
    assert.ok(AndroidConfig.Scheme.hasScheme('sincedose', manifest));
  });

  it('registers shortcuts.xml on the launcher activity', () => {
    const [metadata] = AndroidConfig.Manifest.getMainActivityOrThrow(manifest)['meta-data'];

    assert.equal(metadata.$['android:resource'], '@xml/shortcuts');
  });

  it('has an App Action for each voice command', () => {
    const urlTemplates = shortcuts.capability.map(({ intent }) => intent[0]['url-template'][0].$['android:value']);

    assert.deepEqual(urlTemplates, [
      'sincedose://log{?medication,amount}',
      'sincedose://total{?medication}',
      'sincedose://last{?medication}',
      'sincedose://list',
    ]);
  });

  it("addresses every shortcut to the app's package", () => {
    const intents = [...shortcuts.capability, ...shortcuts.shortcut].flatMap(({ intent }) => intent);

    assert.deepEqual(new Set(intents.map((intent) => intent.$['android:targetPackage'])), new Set([android.package]));
  });

  it('links the local module by a class that exists', () => {
    const { projects } = runAutolinking('resolve', 'android').modules.find((item) => item.packageName === 'sincedose');
    const classPath = projects[0].modules[0].classifier.replaceAll('.', '/');

    assert.match(readText(path.join(MODULE_SOURCE_DIRECTORY, `main/java/${classPath}.kt`)), /class SincedoseModule\b/);
  });

  it('links Notifee', () => {
    assert.ok(runAutolinking('react-native-config', 'android').dependencies['@notifee/react-native'].platforms.android);
  });

  it('includes the Wear OS app', () => {
    const [, wearPath] = readText('settings.gradle').match(/project\(':wear'\)\.projectDir = .*'(.+)'/);

    assert.match(readText(`${wearPath}/src/main/AndroidManifest.xml`), /android\.hardware\.type\.watch/);
  });

  it('starts the Wear OS app with its launcher icon at 48 dp on black', async () => {
    const readWearXml = (filePath) => readXml(path.join(WEAR_SOURCE_DIRECTORY, filePath));
    const [wearApplication] = (await readWearXml('AndroidManifest.xml')).manifest.application;
    const name = wearApplication.activity[0].$['android:theme'].replace('@style/', '');
    const theme = AndroidConfig.Styles.getStylesGroupAsObject(await readWearXml('res/values/styles.xml'), { name });
    const drawable = await readWearXml(`res/${theme.windowSplashScreenAnimatedIcon.replace('@', '')}.xml`);
    const icon = drawable['layer-list'].item[0].$;

    assert.equal(icon['android:drawable'], wearApplication.$['android:icon']);
    assert.deepEqual([icon['android:width'], icon['android:height']], ['48dp', '48dp']);
    assert.equal(theme.windowSplashScreenBackground, '@android:color/black');
  });

  it("links the phone's side of the watch connection", () => {
    assert.match(readText('gradle.properties'), /^sincedose\.hasWearApp=true$/m);
  });
});

describe('Android project with SINCEDOSE_WEAR_OS=0', () => {
  const directory = generateNativeProject('android', { SINCEDOSE_WEAR_OS: '0' });

  it('omits the Wear OS app', () => {
    assert.doesNotMatch(readFileSync(path.join(directory, 'settings.gradle'), 'utf8'), /:wear/);
  });

  it("omits the phone's side of the watch connection", () => {
    assert.doesNotMatch(readFileSync(path.join(directory, 'gradle.properties'), 'utf8'), /hasWearApp/);
  });
});
