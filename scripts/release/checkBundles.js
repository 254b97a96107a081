const assert = require('node:assert/strict');
const { readFileSync, statSync } = require('node:fs');
const path = require('node:path');
const { describe, it } = require('node:test');

const { exportBundles } = require('./expoCommands');

const MAX_BUNDLE_BYTES = 5_000_000;
const HERMES_MAGIC_NUMBER = 0x1f1903c103bc1fc6n;
const EXPECTED_FONT_NAMES = [
  'AtkinsonHyperlegibleNext_400Regular',
  'AtkinsonHyperlegibleNext_700Bold',
  'FontAwesome5_Brands',
  'FontAwesome5_Regular',
  'FontAwesome5_Solid',
  'Inter_400Regular',
  'Inter_600SemiBold',
  'Inter_700Bold',
  'Lexend_400Regular',
  'Lexend_600SemiBold',
  'OpenDyslexic3-Bold',
  'OpenDyslexic3-Regular',
];

describe('bundles', () => {
  const outputDirectory = exportBundles();
  const readJson = (filePath) => JSON.parse(readFileSync(path.resolve(outputDirectory, filePath), 'utf8'));

  for (const platform of ['ios', 'android']) {
    const bundlePath = path.join(outputDirectory, readJson('metadata.json').fileMetadata[platform].bundle);
    const { sources } = readJson(`${bundlePath}.map`);

    it(`${platform} is Hermes bytecode`, () => {
      assert.equal(readFileSync(bundlePath).readBigUInt64LE(), HERMES_MAGIC_NUMBER);
    });

    it(`${platform} is under 5 MB`, (context) => {
      const { size } = statSync(bundlePath);

      context.diagnostic(`${size} bytes`);
      assert.ok(size < MAX_BUNDLE_BYTES, `size is ${size} bytes; MAX_BUNDLE_BYTES is ${MAX_BUNDLE_BYTES}`);
    });

    it(`${platform} holds no file of dev/ or test/`, () => {
      const sourcesOutsideSrc = sources.filter((source) => /^\/(?!src\/|node_modules\/)/.test(source));

      assert.deepEqual(sourcesOutsideSrc, ['/index.js']);
    });

    it(`${platform} holds one build of react-hook-form`, () => {
      assert.equal(sources.filter((source) => source.startsWith('/node_modules/react-hook-form/')).length, 1);
    });
  }

  it('ship only the fonts and the icon set that the app uses', () => {
    const fonts = Object.values(readJson('assetmap.json')).filter(({ type }) => ['ttf', 'otf'].includes(type));

    assert.deepEqual(fonts.map(({ name }) => name).sort(), EXPECTED_FONT_NAMES);
  });
});
