module.exports = {
  type: 'watch',
  name: 'SincedoseWatch',
  displayName: 'Sincedose',
  bundleIdentifier: '.watchkitapp',
  deploymentTarget: '10.0',
  icon: '../../assets/watch-icon.png',
  colors: { $accent: '#6FCF78' },
  frameworks: ['SwiftUI', 'WatchConnectivity'],
};
