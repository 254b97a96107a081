module.exports = {
  name: 'Sincedose',
  slug: 'sincedose',
  scheme: 'sincedose',
  version: require('./package.json').version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.sincedose' },
  android: { package: 'app.sincedose', allowBackup: false },
  experiments: { reactCompiler: true },
  extra: {
    /** The address of this build's source code, which About links to. Leave it empty if there is none. */
    sourceUrl: '',
  },
};
