const APPLICATION_ID = 'app.sincedose';
const BUILD_NUMBER = 1;

const hasAppleWatchApp = process.env.SINCEDOSE_APPLE_WATCH !== '0';
const hasWearOsApp = process.env.SINCEDOSE_WEAR_OS !== '0';

// The project template and libraries declare these. DETECT_SCREEN_CAPTURE must stay: expo-screen-capture registers
// its callback at launch, which throws without it.
const UNUSED_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_FULL_SCREEN_INTENT',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

module.exports = {
  name: 'Sincedose',
  slug: 'sincedose',
  scheme: 'sincedose',
  version: require('./package.json').version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: '#2E7D32',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    appleTeamId: process.env.APPLE_TEAM_ID,
    icon: { light: './assets/icon.png', dark: './assets/icon-dark.png' },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#2E7D32',
    },
  },
  plugins: [
    [
      'expo-build-properties',
      {
        ios: { enableSceneSupport: true },
        android: { extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'] },
      },
    ],
    ['expo-local-authentication', { faceIDPermission: 'Sincedose uses Face ID to unlock the app.' }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 120,
        backgroundColor: '#F3F4F6',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#111827' },
      },
    ],
    './plugins/withAndroidStorage',
    './plugins/withAndroidShortcuts',
    './plugins/withSiri',
    ...(hasAppleWatchApp ? ['./plugins/withAppleWatch'] : []),
    ...(hasWearOsApp ? ['./plugins/withWearOs'] : []),
  ],
  experiments: { reactCompiler: true },
  extra: {
    /** The address of this build's source code, which About links to. Leave it empty if there is none. */
    sourceUrl: '',
  },
};
