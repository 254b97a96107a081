// Checks everything about a release that needs no platform SDK. Each file can also be run by itself.
require('./release/checkAndroidProject');
require('./release/checkIosProject');
require('./release/checkBundles');
