const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// On a phone, @hookform/resolvers requires the CommonJS build of react-hook-form. The app's imports resolve to the same
// build, so that the bundle does not hold the library twice.
config.resolver.resolveRequest = (context, moduleName, platform) => {
  const isESMImport = context.isESMImport && moduleName !== 'react-hook-form';
  return context.resolveRequest({ ...context, isESMImport }, moduleName, platform);
};

module.exports = config;
