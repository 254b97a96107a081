const path = require('node:path');

const { buildSync } = require('esbuild');

const SOURCE_DIRECTORY = path.join(__dirname, '..', 'src');

/** Returns the source of a script that defines SincedoseVoice.handleRequest and needs no host API. */
function buildVoiceBundle() {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(SOURCE_DIRECTORY, 'domain', 'voice', 'bundleEntry.js')],
    nodePaths: [SOURCE_DIRECTORY],
    bundle: true,
    format: 'iife',
    globalName: 'SincedoseVoice',
    target: 'ios16.4',
    minify: true,
    write: false,
  });
  return outputFiles[0].text;
}

module.exports = { buildVoiceBundle };
