const { mkdir, readFile, writeFile } = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod, withPlugins } = require('expo/config-plugins');

const RESOURCE_PATHS = ['xml/shortcuts.xml', 'values/shortcut_strings.xml'];
const METADATA_NAME = 'android.app.shortcuts';

// A shortcut must name its package literally, and Gradle replaces placeholders only in the manifest.
function withShortcutResources(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      for (const resourcePath of RESOURCE_PATHS) {
        const template = await readFile(path.join(projectRoot, 'targets/assistant', resourcePath), 'utf8');
        const outputPath = path.join(platformProjectRoot, 'app/src/main/res', resourcePath);
        await mkdir(path.dirname(outputPath), { recursive: true });
        await writeFile(outputPath, template.replaceAll('${applicationId}', modConfig.android.package));
      }
      return modConfig;
    },
  ]);
}

function withShortcutMetadata(config) {
  return withAndroidManifest(config, (modConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    const otherItems = (activity['meta-data'] ?? []).filter((item) => item.$['android:name'] !== METADATA_NAME);
    const shortcutsItem = { $: { 'android:name': METADATA_NAME, 'android:resource': '@xml/shortcuts' } };
    activity['meta-data'] = [...otherItems, shortcutsItem];
    return modConfig;
  });
}

/** Adds the launcher shortcuts and App Actions of targets/assistant. */
module.exports = function withAndroidShortcuts(config) {
  return withPlugins(config, [withShortcutResources, withShortcutMetadata]);
};
