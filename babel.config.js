const path = require('node:path');

const SOURCE_DIRECTORY = path.join(__dirname, 'src');

function isProjectFile(filePath) {
  return Boolean(filePath) && !filePath.includes('node_modules');
}

function isSourceFile(filePath) {
  return Boolean(filePath) && filePath.startsWith(SOURCE_DIRECTORY) && !filePath.includes('__tests__');
}

module.exports = function createBabelConfig(api) {
  const overrides = [
    {
      test: isProjectFile,
      plugins: [['module-resolver', { root: [SOURCE_DIRECTORY, __dirname] }]],
    },
  ];
  // Metro enables React Compiler from the app config. Jest does not read that config.
  if (api.env('test')) {
    overrides.push({ test: isSourceFile, plugins: ['babel-plugin-react-compiler'] });
  }
  return { presets: ['babel-preset-expo'], overrides };
};
