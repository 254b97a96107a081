const { execFileSync } = require('node:child_process');
const { cpSync, mkdtempSync, rmSync, symlinkSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const PREBUILD_INPUTS = ['app.config.js', 'package.json', 'assets', 'modules', 'plugins', 'src', 'targets'];

/** The directory is removed when the process exits. */
function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'sincedose-release-'));
  process.on('exit', () => rmSync(directory, { recursive: true }));
  return directory;
}

/** Runs an installed package's executable and returns its standard output. */
function runExecutable(commandLine, { directory = PROJECT_DIRECTORY, environment } = {}) {
  return execFileSync('npx', ['--no', '--', ...commandLine], {
    cwd: directory,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** Builds both Hermes bundles and returns the output directory. */
function exportBundles() {
  const outputDirectory = createTemporaryDirectory();
  const options = ['-p', 'ios', '-p', 'android', '--source-maps', '--dump-assetmap', '--output-dir', outputDirectory];
  runExecutable(['expo', 'export', ...options]);
  return outputDirectory;
}

/** Returns the directory of a new native project. It is in a copy, because prebuild replaces ios/ and android/. */
function generateNativeProject(platform, environment) {
  const directory = createTemporaryDirectory();
  for (const inputPath of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_DIRECTORY, inputPath), path.join(directory, inputPath), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_DIRECTORY, 'node_modules'), path.join(directory, 'node_modules'));
  runExecutable(['expo', 'prebuild', '--no-install', '--platform', platform], { directory, environment });
  return path.join(directory, platform);
}

function runAutolinking(command, platform) {
  return JSON.parse(runExecutable(['expo-modules-autolinking', command, '--platform', platform, '--json']));
}

module.exports = { exportBundles, generateNativeProject, PROJECT_DIRECTORY, runAutolinking };
